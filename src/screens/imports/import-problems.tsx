import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CollapsedRows } from '@/components/collapsed-rows';
import { Column, Section, Text } from '@/components/ui';
import { formatNumber, joinParts } from '@/lib/format';
import type { ImportError, ImportReport } from '@/services/generated';

import { describeImportError, getFieldLabel } from './import-types';

export function ImportProblems({ report: { errors, error_count } }: { report: ImportReport }) {
  const { t } = useTranslation();
  if (error_count === 0) return null;
  const counts = { shown: formatNumber(errors.length), total: formatNumber(error_count) };
  return (
    <Section
      title={t('imports.problems')}
      aside={errors.length < error_count ? t('imports.firstProblems', counts) : counts.total}
    >
      <CollapsedRows rows={errors} renderRow={(error, index) => <ProblemRow key={index} error={error} />} />
    </Section>
  );
}

function ProblemRow({ error }: { error: ImportError }) {
  const { t } = useTranslation();
  const { row, header, field, value } = error;
  const location = joinParts(
    row !== undefined && t('imports.row', { row }),
    header ?? (field && getFieldLabel(field)),
    value && `“${value}”`,
  );
  return (
    <Column accessible gap="none" style={styles.row}>
      <Text weight="semibold">{location || t('imports.wholeFile')}</Text>
      <Text variant="meta" tone="red">
        {describeImportError(error)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
});
