import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RowGroup, Section } from '@/components/ui';
import { formatQty, joinParts } from '@/lib/format';
import type { StockLot } from '@/services/generated';

import { StatusPill } from './lot-rows';
import { listSources, type MoveValues } from './move-form';
import { UNKNOWN_LOT } from './projection/project-lots';

const MAX_SOURCE_COUNT = 30;

interface MoveSourcesProps {
  rows: StockLot[];
  values: MoveValues;
  onSelect: (row: StockLot) => void;
}

/** Offers the chosen item's stock, or before that the stock of the source location. */
export function MoveSources({ rows, values, onSelect }: MoveSourcesProps) {
  const { t } = useTranslation();
  const isSelected = (row: StockLot) =>
    row.item_id === values.item?.id &&
    row.location_id === values.from_location?.id &&
    row.lot === values.lot &&
    (row.status === 'quarantine') === values.quarantine_first;

  return (
    <Section title={t(values.item ? 'stock.move.pickSource' : 'stock.inStock')}>
      <RowGroup>
        {rows.length === 0 && <ListRow icon="archive-off" title={t('stock.noStock')} />}
        {listSources(rows)
          .slice(0, MAX_SOURCE_COUNT)
          .map((row) => (
            <ListRow
              key={row.id}
              leading={
                isSelected(row) ? (
                  <Icon name="check-circle" size={24} color="primary" />
                ) : (
                  <Icon name="circle-outline" size={24} color="controlOutline" />
                )
              }
              title={values.item ? row.location_code : row.item_name}
              subtitle={joinParts(
                !values.item && row.sku,
                row.lot === UNKNOWN_LOT ? t('stock.move.lotUnknown') : t('stock.lotCode', { lot: row.lot }),
              )}
              trailing={row.status === 'quarantine' && <StatusPill status={row.status} />}
              value={formatQty(row.qty, row.unit)}
              valueCaption={row.reservedQty && t('stock.move.reserved', { qty: formatQty(row.reservedQty) })}
              isSelected={isSelected(row)}
              hasChevron={false}
              onPress={() => onSelect(row)}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
