import { useState } from 'react';

import { useDebouncedValue } from './use-debounced-value';

const DEBOUNCE_MS = 200;

export interface Search {
  text: string;
  setText: (text: string) => void;
  /** The q parameter: the trimmed text once typing has paused, or undefined for a blank. */
  query: string | undefined;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim() || undefined, DEBOUNCE_MS);
  return { text, setText, query };
}
