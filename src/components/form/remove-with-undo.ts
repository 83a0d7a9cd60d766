import { t } from 'i18next';

import { showToast } from '@/stores/overlays';

/** The part of useFieldArray's result that removal needs. */
interface FieldArray<Row> {
  remove: (index: number) => void;
  insert: (index: number, row: Row, options: { shouldFocus: boolean }) => void;
}

/** Removes a row from a field array, and shows a toast whose Undo inserts row at the same index. */
export function removeWithUndo<Row>(rows: FieldArray<Row>, index: number, row: Row | undefined, message: string): void {
  if (!row) return;
  rows.remove(index);
  showToast({
    message,
    action: { label: t('common.undo'), onPress: () => rows.insert(index, row, { shouldFocus: false }) },
  });
}
