import { t as translate } from 'i18next';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GroupedRow } from '@/components/grouped-row';
import { RecordList } from '@/components/record-list';
import { Card, Column, IconBadge, Row, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { getSiteDate, getToday } from '@/lib/dates';
import { formatDate, formatTime, joinParts } from '@/lib/format';
import type { AuditEntry } from '@/services/generated';

import { ACTION_APPEARANCES, describeAction, describeAuthor, describeRecord, listChangeLines } from './describe-entry';
import { EntrySheet } from './entry-sheet';

const PREVIEW_LINE_COUNT = 3;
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
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconBadge name={isHistory ? icon : RECORD_ICONS[entry.record_type]} tone={tone} />
        <Column gap="xs" flex={1}>
          <Column gap="none">
            <Row align="flex-start">
              <Text weight="semibold" numberOfLines={2} style={styles.title}>
                {isHistory ? describeAction(entry) : describeRecord(entry)}
              </Text>
              <Text variant="meta" color="textSecondary" isNumeric>
                {formatTime(entry.at)}
              </Text>
            </Row>
            <Text variant="meta" color="textSecondary" numberOfLines={2}>
              {joinParts(!isHistory && describeAction(entry), describeAuthor(entry))}
            </Text>
          </Column>
          {lines.slice(0, PREVIEW_LINE_COUNT).map(({ label, from, to }, index) => (
            <Text key={index} variant="meta" color="textSecondary" numberOfLines={2}>
              {from ? `${label} ${from} →` : label}{' '}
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

const styles = StyleSheet.create({ title: { flex: 1 } });
