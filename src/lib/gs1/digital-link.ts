import { addElement, type Elements } from './elements';
import { Gs1Error } from './gs1-error';

const URI_PATTERN = /^https?:\/\/[^/?#]+([^?#]*)(?:\?([^#]*))?/i;

/** The qualifiers that may follow each primary key in the path, in their required order. */
const QUALIFIERS = new Map([
  ['00', []],
  ['01', ['22', '10', '21', '235']],
]);

/** Parses a GS1 Digital Link URI. It returns undefined for any other text, and for a URI without a primary key. */
export function parseDigitalLink(text: string): Elements | undefined {
  const [, path = '', query = ''] = URI_PATTERN.exec(text) ?? [];
  const pathPairs = listPathPairs(path);
  const [primaryPair, ...qualifierPairs] = pathPairs;
  if (!primaryPair) return undefined;

  const qualifiers: string[] = QUALIFIERS.get(primaryPair[0]) ?? [];
  let previousIndex = -1;
  for (const [ai] of qualifierPairs) {
    if (qualifiers.indexOf(ai) <= previousIndex) throw new Gs1Error('invalid_link', ai);
    previousIndex = qualifiers.indexOf(ai);
  }
  const queryPairs = listQueryPairs(query);
  const misplacedPair = queryPairs.find(([ai]) => qualifiers.includes(ai));
  if (misplacedPair) throw new Gs1Error('invalid_link', misplacedPair[0]);

  const elements: Elements = {};
  for (const [ai, value] of [...pathPairs, ...queryPairs]) addElement(elements, ai, decodeValue(ai, value));
  return elements;
}

/** Returns the AI and value pairs from the last primary key to the end of `path`. */
function listPathPairs(path: string): [string, string][] {
  const segments = path.split('/');
  const pairs: [string, string][] = [];
  while (segments.length > 2) {
    const [ai = '', value = ''] = segments.splice(-2);
    pairs.unshift([ai, value]);
    if (QUALIFIERS.has(ai)) return pairs;
  }
  return [];
}

function listQueryPairs(query: string): [string, string][] {
  return [...query.matchAll(/(?:^|&)(\d+)=([^&]*)/g)].map(([, ai = '', value = '']) => [ai, value.replace(/\+/g, ' ')]);
}

function decodeValue(ai: string, value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    throw new Gs1Error('invalid_character', ai);
  }
}
