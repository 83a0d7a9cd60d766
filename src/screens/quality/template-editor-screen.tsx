import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, removeWithUndo, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, IconButton, ListRow, RowGroup, SummaryCard } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { type InspectionTemplate, type InspectionTemplateInput, updateInspectionTemplate } from '@/services/generated';
import { useInspectionTemplate } from '@/services/quality';

import { CHECK_ICONS, describeCheck } from './check-form';
import { CheckSheet } from './check-sheet';

export function TemplateEditorScreen() {
  const { t } = useTranslation();
  const query = useInspectionTemplate(useRouteParams<'InspectionTemplate'>().itemId);
  return (
    <RecordLoader title={t('quality.templates')} query={query}>
      {(template) => <TemplateEditor template={template} />}
    </RecordLoader>
  );
}

function TemplateEditor({ template }: { template: InspectionTemplate }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = template.allowed_actions.includes('edit');
  const storedValues: InspectionTemplateInput = { checks: template.checks, version: template.version };
  const form = useForm({ defaultValues: storedValues });
  const checks = useWatch({ control: form.control, name: 'checks' });
  const { append, update, remove, insert } = useFieldArray({ control: form.control, name: 'checks' });
  // The index after the last check stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number>();
  const { submit, isPending } = useSubmit(
    form,
    (body) => updateInspectionTemplate({ path: { id: template.item_id }, body }),
    () => navigation.goBack(),
  );

  return (
    <FormScreen
      title={t('quality.templates')}
      form={form}
      draftKey={`inspection-template.${template.item_id}`}
      storedValues={storedValues}
      footer={
        <Button icon="check" label={t('common.save')} disabled={!canEdit} isPending={isPending} onPress={submit} />
      }
    >
      <SummaryCard
        icon="ruler"
        overline={template.sku}
        title={template.item_name}
        subtitle={t('quality.templateHint')}
      />
      <RowGroup>
        {checks.length === 0 && (
          <ListRow
            icon="playlist-plus"
            title={t('quality.templateEmptyTitle')}
            subtitle={t('quality.templateEmptyMessage')}
          />
        )}
        {checks.map((check, index) => (
          <ListRow
            key={check.name}
            icon={CHECK_ICONS[check.kind]}
            tone="cyan"
            title={check.name}
            subtitle={describeCheck(check)}
            onPress={canEdit ? () => setEditedIndex(index) : undefined}
            action={
              canEdit && (
                <IconButton
                  icon="delete"
                  color="textSecondary"
                  label={t('quality.removeNamed', { name: check.name })}
                  onPress={() =>
                    removeWithUndo({ insert, remove }, index, check, t('quality.removed', { name: check.name }))
                  }
                />
              )
            }
          />
        ))}
      </RowGroup>
      {canEdit && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('quality.addCheck')}
          onPress={() => setEditedIndex(checks.length)}
        />
      )}
      {editedIndex !== undefined && (
        <CheckSheet
          check={checks[editedIndex]}
          otherNames={checks.filter((_, index) => index !== editedIndex).map(({ name }) => name)}
          onSave={(check) => (editedIndex < checks.length ? update(editedIndex, check) : append(check))}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </FormScreen>
  );
}
