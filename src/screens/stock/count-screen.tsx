import { zodResolver } from '@hookform/resolvers/zod';
import compact from 'lodash/compact';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormReferenceField, FormScreen } from '@/components/form';
import { LocationPicker, useLocationNamer } from '@/components/location-picker';
import { PendingPostings } from '@/components/posting-row';
import { ScanBar } from '@/components/scan/scan-field';
import { FooterFigure } from '@/components/screen';
import { LoadingState } from '@/components/state-view';
import { Button, Card, Notice, Row } from '@/components/ui';
import { useQueuedPosting } from '@/hooks/use-posting';
import { useSite } from '@/hooks/use-session';
import { formatQty } from '@/lib/format';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { useRouteParams } from '@/navigation/hooks';
import type { Problem } from '@/services/generated';
import { describeProblem } from '@/services/problem';
import { askChoice } from '@/stores/overlays';

import {
  addScan,
  type BookLot,
  buildBook,
  buildCountDraft,
  type Count,
  type CountLine,
  countSchema,
  type CountValues,
  listUncountedLots,
} from './count-form';
import { CountLines } from './count-lines';
import { PostingStart } from './posting-start';
import { UNKNOWN_LOT } from './projection/project-lots';
import { useProjectedLots } from './projection/use-projected-lots';
import { useStockPosting } from './use-stock-posting';

export function CountScreen() {
  const { t } = useTranslation();
  const site = useSite();
  const { itemId, queuedEventId, ...params } = useRouteParams<'StockCount'>() ?? {};
  const queued = useQueuedPosting('stock_count', queuedEventId);
  const { rows, isOutdated } = useProjectedLots({ item_id: itemId }, { isEnabled: Boolean(itemId) });
  const locationId =
    queued?.payload.location_id ?? params.locationId ?? rows?.[0]?.location_id ?? site.default_location_id;
  const isItemBooked = rows?.some((row) => row.location_id === locationId);
  const startLines = queued?.payload.lines ?? (itemId && !isItemBooked ? [{ item_id: itemId, counted_qty: '' }] : []);

  return (
    <PostingStart
      title={t('stock.count.title')}
      itemIds={uniq(startLines.map((line) => line.item_id))}
      locationIds={compact([locationId])}
      isLoading={isOutdated}
    >
      {({ getItem, getLocation }) => (
        <CountForm
          itemId={itemId}
          queuedEventId={queuedEventId}
          refusal={queued?.refusal}
          draftKey={queuedEventId ? undefined : `count.${site.id}.${params.locationId ?? ''}.${itemId ?? ''}`}
          defaultValues={{
            location: getLocation(locationId),
            lines: startLines.map(({ item_id: id, lot = '', counted_qty: qty }): CountLine => ({
              item: getItem(id),
              lot,
              counted_qty: qty,
              origin: lot ? 'scanned' : 'added',
            })),
          }}
        />
      )}
    </PostingStart>
  );
}

interface CountFormProps {
  defaultValues: CountValues;
  /** Lists only this item's lots, instead of the whole location. */
  itemId?: string;
  queuedEventId?: string;
  refusal?: Problem;
  draftKey?: string;
}

function CountForm({ defaultValues, itemId, queuedEventId, refusal, draftKey }: CountFormProps) {
  const { t } = useTranslation();
  const nameLocation = useLocationNamer();
  const form = useForm({ resolver: zodResolver(countSchema), defaultValues });
  const { control } = form;
  const locationId = useWatch({ control, name: 'location' })?.id;
  const { rows, isLoading } = useProjectedLots({ location_id: locationId }, { queuedEventId });
  const [unnamedRows, namedRows] = partition(rows, ({ lot }) => lot === UNKNOWN_LOT);
  const book = rows && buildBook(namedRows);
  const bookLots = [...(book?.values() ?? [])].filter(({ item }) => !itemId || item.id === itemId);

  const buildDraft = async (count: Count) => {
    if (count.lines.length === 0) return void form.setError('root', { message: t('stock.count.noLines') });
    const uncountedLots = listUncountedLots(count.lines, bookLots);
    // A fix keeps the time of the original count, when the books may have held other lots.
    if (uncountedLots.length === 0 || queuedEventId) return buildCountDraft(count);
    const choice = await askChoice({
      title: t('stock.count.uncountedTitle', { count: uncountedLots.length }),
      message: t('stock.count.uncountedMessage'),
      confirmLabel: t('stock.count.keepRest'),
      alternativeLabel: t('stock.count.zeroRest'),
    });
    return choice === 'cancel' ? undefined : buildCountDraft(count, choice === 'alternative' ? uncountedLots : []);
  };
  const { submit, isPending } = useStockPosting(form, { queuedEventId, resultRoute: 'PostedCount', buildDraft });

  const applyScan = (record: ScannedRecord): string | void => {
    const { lines, location } = form.getValues();
    if (record.type === 'location') {
      if (record.id !== location?.id && lines.some((line) => line.counted_qty !== ''))
        return t('stock.count.finishFirst');
      return form.setValue('location', nameLocation(record));
    }
    if (isLoading && record.lot === undefined) return t('stock.count.stillLoading');
    const newLines = addScan(lines, book?.values() ?? [], record);
    if (!newLines) return t('stock.count.severalLots', { name: record.name });
    form.setValue('lines', newLines, { shouldDirty: true });
  };

  return (
    <FormScreen
      title={t('stock.count.title')}
      form={form}
      draftKey={draftKey}
      footer={
        <Row>
          <CountProgress control={control} bookLots={bookLots} />
          <Button flex={1} icon="check" label={t('stock.count.post')} isPending={isPending} onPress={submit} />
        </Row>
      }
    >
      {refusal && <Notice tone="red" message={describeProblem(refusal)} />}
      <Card>
        <FormReferenceField
          control={control}
          name="location"
          label={t('stock.locations.one')}
          renderPicker={(controls) => <LocationPicker {...controls} />}
        />
        <ScanBar
          isContinuous
          title={t('stock.count.scanTitle')}
          types={['item', 'lot', 'location']}
          onScan={applyScan}
        />
      </Card>
      {!queuedEventId && locationId ? <PendingPostings recordId={locationId} /> : null}
      {!book && !isLoading && <Notice message={t('stock.count.bookUnknown')} />}
      {unnamedRows.map(({ id, qty, unit, item_name: name }) => (
        <Notice key={id} message={t('stock.count.lotUnknown', { qty: formatQty(qty, unit), name })} />
      ))}
      {isLoading && <LoadingState cardCount={2} />}
      <CountLines control={control} book={book} bookLots={bookLots} />
    </FormScreen>
  );
}

function CountProgress({ control, bookLots }: { control: Control<CountValues, unknown, Count>; bookLots: BookLot[] }) {
  const { t } = useTranslation();
  const lines = useWatch({ control, name: 'lines' });
  const counted = lines.filter((line) => line.counted_qty !== '').length;
  const total = lines.length + listUncountedLots(lines, bookLots).length;
  return <FooterFigure label={t('stock.count.counted')} value={t('stock.count.progress', { counted, total })} />;
}
