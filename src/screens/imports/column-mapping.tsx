import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/option-sheet';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { joinParts } from '@/lib/format';
import type { ImportField, ImportReport } from '@/services/generated';

import { getFieldLabel } from './import-types';

interface ColumnMappingProps {
  report: ImportReport;
  /** header is '' to leave the field out. */
  onChange: (fieldName: string, header: string) => void;
}

export function ColumnMapping({ report: { fields, columns }, onChange }: ColumnMappingProps) {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<ImportField>();
  const mappedCount = columns.filter((column) => fields.some(({ header }) => header === column.header)).length;

  const describeField = ({ header, is_required }: ImportField) => {
    const column = columns.find((candidate) => candidate.header === header);
    if (column)
      return {
        icon: 'check',
        tone: 'green',
        subtitle: joinParts(column.header, column.sample && `“${column.sample}”`),
      } as const;
    if (is_required) return { icon: 'alert-circle', tone: 'red', subtitle: t('imports.needsColumn') } as const;
    return { icon: 'minus', tone: 'slate', subtitle: t('imports.notImported') } as const;
  };

  return (
    <Section
      title={t('imports.columns')}
      aside={t('imports.mappedCount', { mapped: mappedCount, total: columns.length })}
    >
      <RowGroup>
        {sortBy(fields, ({ header, is_required }) => header === undefined && !is_required).map((field) => (
          <ListRow
            key={field.name}
            title={getFieldLabel(field.name)}
            {...describeField(field)}
            onPress={() => setEditedField(field)}
          />
        ))}
      </RowGroup>
      {editedField && (
        <OptionSheet
          title={t('imports.columnFor', { field: getFieldLabel(editedField.name) })}
          options={[
            ...columns.map(({ header, sample }) => ({ value: header, label: header, description: sample })),
            { value: '', label: t('imports.notImported') },
          ]}
          value={editedField.header ?? ''}
          onChange={(header) => onChange(editedField.name, header)}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </Section>
  );
}
