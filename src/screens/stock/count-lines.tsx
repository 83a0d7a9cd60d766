import { useState } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormStepper, FormTextField, removeWithUndo } from '@/components/form';
import { ItemPicker } from '@/components/item-picker';
import { Button, Card, Column, Icon, IconButton, ListRow, Row, RowGroup, Section, Text } from '@/components/ui';
import { useVisibleRows } from '@/hooks/use-visible-rows';
import { formatQty, joinParts } from '@/lib/format';
import { parseDecimal } from '@/lib/schemas';

import { type BookLot, type Count, type CountLine, type CountValues, getLotKey, OPENING_LOT } from './count-form';
import { toStockItem } from './stock-item';
import { VariancePill } from './variance-pill';

const BOOK_PAGE_SIZE = 40;

type CountControl = Control<CountValues, unknown, Count>;

/** Undefined while the location's stock is unknown. */
type Book = ReadonlyMap<string, BookLot> | undefined;

/** Lists scanned and added lines first, then the location's lots, each of which becomes a line when tapped. */
export function CountLines({ control, book, bookLots }: { control: CountControl; book: Book; bookLots: BookLot[] }) {
  const { t } = useTranslation();
  const { fields, append, prepend, insert, remove } = useFieldArray({ control, name: 'lines' });
  const [isPicking, setIsPicking] = useState(false);
  const { visibleRows: visibleLots, moreButton } = useVisibleRows(bookLots, BOOK_PAGE_SIZE);
  const visibleKeys = new Set(visibleLots.map(getLotKey));
  const isInList = (line: CountLine) => line.origin === 'listed' && visibleKeys.has(getLotKey(line));

  const renderLine = (field: (typeof fields)[number]) => {
    const index = fields.indexOf(field);
    const removeLine = (line: CountLine) =>
      removeWithUndo({ insert, remove }, index, line, t('stock.count.removed', { name: line.item.name }));
    return (
      <CountLineCard
        key={field.id}
        control={control}
        index={index}
        initialLine={field}
        book={book}
        onRemove={removeLine}
      />
    );
  };
  const renderBookLot = ({ qty, ...lot }: BookLot) => {
    const field = fields.find((line) => getLotKey(line) === getLotKey(lot));
    if (field) return isInList(field) && renderLine(field);
    return (
      <RowGroup key={getLotKey(lot)}>
        <ListRow
          title={lot.item.name}
          leading={<Icon name="circle-outline" size={24} color="controlOutline" />}
          subtitle={t('stock.lotCode', { lot: lot.lot })}
          value={formatQty(qty, lot.item.unit)}
          valueCaption={t('stock.count.expected')}
          hasChevron={false}
          onPress={() => append({ ...lot, counted_qty: qty, origin: 'listed' }, { shouldFocus: false })}
        />
      </RowGroup>
    );
  };

  return (
    <>
      {bookLots.length > 0 && <Section title={t('stock.count.tapToCount')} />}
      {fields.filter((field) => !isInList(field)).map(renderLine)}
      {visibleLots.map(renderBookLot)}
      {moreButton}
      {book && bookLots.length + fields.length === 0 && (
        <RowGroup>
          <ListRow icon="archive-off" title={t('stock.noStock')} subtitle={t('stock.count.emptyMessage')} />
        </RowGroup>
      )}
      <Button variant="tonal" icon="plus" label={t('stock.count.addItem')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <ItemPicker
          isMultiple
          onClose={() => setIsPicking(false)}
          onPick={(items) =>
            prepend(
              items.map((item): CountLine => ({ item: toStockItem(item), lot: '', counted_qty: '', origin: 'added' })),
              { shouldFocus: false },
            )
          }
        />
      )}
    </>
  );
}

interface CountLineCardProps {
  control: CountControl;
  index: number;
  initialLine: CountLine;
  book: Book;
  onRemove: (line: CountLine) => void;
}

function CountLineCard({ control, index, initialLine, book, onRemove }: CountLineCardProps) {
  const { t } = useTranslation();
  const { item, origin } = initialLine;
  const lot = useWatch({ control, name: `lines.${index}.lot`, defaultValue: initialLine.lot });
  const countedText = useWatch({ control, name: `lines.${index}.counted_qty`, defaultValue: initialLine.counted_qty });
  const bookQty = book && (book.get(getLotKey({ item, lot }))?.qty ?? '0');
  const varianceQty = bookQty && parseDecimal(countedText)?.minus(bookQty);
  const names = { name: item.name, lot: origin === 'added' ? t('stock.count.newLot') : lot };

  return (
    <Card tone="blue">
      <Row align="flex-start">
        <Column gap="none" flex={1}>
          <Text weight="semibold">{item.name}</Text>
          <Text variant="meta" color="textSecondary">
            {joinParts(
              origin !== 'added' && t('stock.lotCode', { lot }),
              bookQty && t('stock.count.book', { qty: formatQty(bookQty, item.unit) }),
            )}
          </Text>
        </Column>
        {varianceQty ? <VariancePill qty={varianceQty} /> : null}
      </Row>
      {origin === 'added' && (
        <FormTextField
          control={control}
          name={`lines.${index}.lot`}
          label={t('stock.lot')}
          placeholder={OPENING_LOT}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <Row align="flex-start">
        <FormStepper
          flex={1}
          control={control}
          name={`lines.${index}.counted_qty`}
          label={t('stock.count.countedQty', names)}
        />
        <IconButton
          icon="close"
          color="textSecondary"
          size={52}
          label={t('stock.count.removeLine', names)}
          onPress={() => onRemove({ item, origin, lot, counted_qty: countedText })}
        />
      </Row>
    </Card>
  );
}
