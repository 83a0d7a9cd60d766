import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';

type Fields = Record<string, unknown>;
/** A row without an id is one that this user has added. */
type RowFields = Fields & { id?: string };

/**
 * Merges what this user changed (previous to current) with what someone else saved (previous to latest).
 * A field that both changed keeps this user's input. Document lines merge line by line.
 */
export function mergeValues<Values extends object>(previous: Values, latest: Values, current: Values): Values {
  const mergeField = (_: unknown, name: string) => {
    const [before, theirs, mine] = [previous, latest, current].map((values) => (values as Fields)[name]);
    if (name === 'version' || isEqual(mine, before)) return theirs;
    return isStoredRows(before) && isStoredRows(theirs) ? mergeRows(before, theirs, mine as RowFields[]) : mine;
  };
  return mapValues({ ...latest, ...current }, mergeField) as Values;
}

function isStoredRows(value: unknown): value is RowFields[] {
  return Array.isArray(value) && value.length > 0 && value.every((row: RowFields) => typeof row.id === 'string');
}

function mergeRows(previous: RowFields[], latest: RowFields[], current: RowFields[]): RowFields[] {
  const previousById = keyBy(previous, 'id');
  const latestById = keyBy(latest, 'id');
  const keptRows = current.flatMap((mine) => {
    const before = previousById[mine.id ?? ''];
    const theirs = latestById[mine.id ?? ''];
    if (!before) return [mine];
    if (theirs) return [mergeValues(before, theirs, mine)];
    // The other user removed this row. An edit of it survives as a new row.
    return isEqual(mine, before) ? [] : [{ ...mine, id: undefined }];
  });
  return [...keptRows, ...latest.filter(({ id = '' }) => !previousById[id])];
}
