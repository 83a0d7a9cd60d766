import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkTime } from '@/components/posting-row';
import { describeRecord, MatchRows, SCAN_ICONS } from '@/components/scan/match-row';
import { Button, ListRow, Sheet, Text } from '@/components/ui';
import { useSite } from '@/hooks/use-session';
import { joinParts } from '@/lib/format';
import { parseScan } from '@/lib/scan/parse-scan';
import { type ScannedRecord, selectRecords } from '@/lib/scan/scanned-record';
import { showErrorToast } from '@/services/use-command';
import { type QueuedScan, removeScan } from '@/stores/queue';

import { CreateItemButton, describeCode } from './unknown-code';
import { useOpenRecord } from './use-open-record';

/** A code that was scanned offline. Once it is resolved, opening its record takes it off the list. */
export function QueuedScanRow({ queuedScan: { id, input, matches, occurredAt } }: { queuedScan: QueuedScan }) {
  const { t } = useTranslation();
  const site = useSite();
  const openRecord = useOpenRecord();
  const [isOpen, setIsOpen] = useState(false);
  const scan = parseScan(input);
  const records = selectRecords(matches ?? [], scan, { siteId: site.id });
  const onlyRecord = records.length === 1 ? records[0] : undefined;
  const dismiss = () => void removeScan(id).catch(showErrorToast);
  const choose = (record: ScannedRecord) => {
    dismiss();
    openRecord(record);
  };

  if (onlyRecord) {
    const { kind, title, detail } = describeRecord(onlyRecord);
    return (
      <ListRow
        icon={SCAN_ICONS[onlyRecord.type]}
        tone="blue"
        title={title}
        subtitle={joinParts(kind, detail)}
        onPress={() => choose(onlyRecord)}
      />
    );
  }
  const answer = records.length > 0 ? t('scan.severalMatches', { count: records.length }) : t('scan.unknownMessage');
  return (
    <>
      <ListRow
        icon="barcode-scan"
        tone="blue"
        title={matches ? describeCode(scan) : t('scan.queue.scanCode')}
        subtitle={matches ? answer : describeCode(scan)}
        trailing={<WorkTime occurredAt={occurredAt} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={describeCode(scan)} onClose={() => setIsOpen(false)}>
          <Text color="textSecondary">{matches ? answer : t('scan.queuedMessage')}</Text>
          <MatchRows records={records} onChoose={choose} />
          {matches?.length === 0 && <CreateItemButton scan={scan} onPress={dismiss} />}
          <Button variant="outlinedDanger" label={t('common.discard')} onPress={dismiss} />
        </Sheet>
      )}
    </>
  );
}
