import { t as translate } from 'i18next';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GroupedRow } from '@/components/grouped-row';
import { RecordList } from '@/components/record-list';
import { Button, Card, Column, FactRow, IconBadge, ListRow, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { getSiteDate, getToday } from '@/lib/dates';
import { formatDate, formatDateTime, formatTime, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import type { AuditEntry } from '@/services/generated';

import { describeAction, listChangeLines } from './describe-entry';

const PREVIEW_LINE_COUNT = 3;
const ACTION_APPEARANCES = {
  create: { icon: 'plus', tone: 'green' },
  update: { icon: 'pencil', tone: 'blue' },
  delete: { icon: 'delete', tone: 'red' },
} as const;

type EntryListProps = Omit<ComponentProps<typeof RecordList<AuditEntry>>, 'renderRow'> & {
  /** True in one record's history, where the entries need not name the record. */
  isHistory?: boolean;
};

/** Audit entries under a heading for each day. */
export function EntryList({ isHistory, ...props }: EntryListProps) {
  const [opened, setOpened] = useState<AuditEntry>();
  const days = props.query.data?.pages.flatMap((page) => page.data.map(({ at }) => describeDay(at)));
  return (
    <>
      <RecordList
        {...props}
        renderRow={(entry, index) => (
          <GroupedRow group={days?.[index] ?? ''} previousGroup={days?.[index - 1]}>
            <EntryCard entry={entry} isHistory={isHistory} onPress={() => setOpened(entry)} />
          </GroupedRow>
        )}
      />
      {opened && <EntrySheet entry={opened} isHistory={isHistory} onClose={() => setOpened(undefined)} />}
    </>
  );
}

function describeDay(timestamp: string): string {
  const date = getSiteDate(timestamp);
  return date === getToday() ? translate('common.today') : formatDate(date);
}

function EntryCard({ entry, isHistory, onPress }: { entry: AuditEntry; isHistory?: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const lines = listChangeLines(entry);
  const hiddenCount = lines.length - PREVIEW_LINE_COUNT;
  const { icon, tone } = ACTION_APPEARANCES[entry.action];
  const author = entry.user_name ?? t('admin.audit.system');
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconBadge name={isHistory ? icon : RECORD_ICONS[entry.record_type]} tone={tone} />
        <Column gap="xs" flex={1}>
          <Column gap="none">
            <Row align="flex-start">
              <Text weight="semibold" numberOfLines={2} style={styles.title}>
                {isHistory
                  ? describeAction(entry)
                  : entry.record_label || t(`admin.audit.records.${entry.record_type}`)}
              </Text>
              <Text variant="meta" color="textSecondary" isNumeric>
                {formatTime(entry.at)}
              </Text>
            </Row>
            <Text variant="meta" color="textSecondary" numberOfLines={2}>
              {joinParts(!isHistory && describeAction(entry), author)}
            </Text>
          </Column>
          {lines.slice(0, PREVIEW_LINE_COUNT).map(({ label, from, to }, index) => (
            <Text key={index} variant="meta" color="textSecondary" numberOfLines={2}>
              {joinWords(label, from && `${from} →`)}{' '}
              <Text variant="meta" weight="semibold">
                {to}
              </Text>
            </Text>
          ))}
          {hiddenCount > 0 && (
            <Text variant="meta" weight="semibold" color="primary">
              {t('admin.audit.moreChanges', { count: hiddenCount })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function EntrySheet({ entry, isHistory, onClose }: { entry: AuditEntry; isHistory?: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRecord =
    isHistory || entry.is_record_deleted ? undefined : linkToRecord(navigation, entry.record_type, entry.record_id);
  return (
    <Sheet title={entry.record_label || t(`admin.audit.records.${entry.record_type}`)} onClose={onClose}>
      <RowGroup>
        <ListRow
          {...ACTION_APPEARANCES[entry.action]}
          title={describeAction(entry)}
          subtitle={joinParts(entry.user_name ?? t('admin.audit.system'), formatDateTime(entry.at))}
        />
        {listChangeLines(entry).map(({ label, from, to }, index) => (
          <FactRow key={index} label={label} value={joinWords(from && `${from} →`, to)} />
        ))}
      </RowGroup>
      {openRecord && (
        <Button
          variant="tonal"
          icon={RECORD_ICONS[entry.record_type]}
          label={t('admin.audit.openRecord')}
          onPress={() => {
            onClose();
            openRecord();
          }}
        />
      )}
    </Sheet>
  );
}

const joinWords = (...words: (string | undefined)[]): string => words.filter(Boolean).join(' ');

const styles = StyleSheet.create({ title: { flex: 1 } });
