import Big from 'big.js';
import { t } from 'i18next';

import { formatMinutes } from '@/lib/durations';
import { formatPercent, formatQty, joinParts } from '@/lib/format';
import type { BomLineChange, BomOperationChange } from '@/services/generated';

export interface Change {
  kind: 'added' | 'changed' | 'removed';
  name: string;
  detail: string;
}

interface RowChange<Row> {
  before?: Row;
  after?: Row;
}

function getKind<Row>({ before, after }: RowChange<Row>): Change['kind'] {
  if (!before) return 'added';
  return after ? 'changed' : 'removed';
}

/** Returns "36 ea → 32 ea" for a field that differs, and its one value otherwise. */
function describeField<Row>({ before, after }: RowChange<Row>, format: (row: Row) => string): string {
  const [beforeText, afterText] = [before && format(before), after && format(after)];
  if (beforeText && afterText && beforeText !== afterText) {
    return t('engineering.differences.changedValue', { before: beforeText, after: afterText });
  }
  return afterText ?? beforeText ?? '';
}

export function describeLineChange(change: BomLineChange): Change {
  const hasScrap = [change.before, change.after].some((line) => line && Big(line.scrap_pct).gt(0));
  return {
    kind: getKind(change),
    name: describeField(change, (line) => line.item_name),
    detail: joinParts(
      describeField(change, (line) => formatQty(line.qty_per, line.unit)),
      hasScrap &&
        t('engineering.bom.scrap', { pct: describeField(change, (line) => formatPercent(line.scrap_pct, 6)) }),
    ),
  };
}

export function describeOperationChange(change: BomOperationChange): Change {
  return {
    kind: getKind(change),
    name: describeField(change, ({ seq, name }) => name || t('production.operation.unnamed', { seq })),
    detail: joinParts(
      describeField(change, (operation) => operation.work_centre_name),
      describeField(change, (operation) => formatMinutes(operation.minutes_per_unit)),
    ),
  };
}
