import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { FormScreen, FormTextField, removeWithUndo } from '@/components/form';
import { Button, Card, Column, Notice } from '@/components/ui';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useAppNavigation } from '@/navigation/hooks';
import { cancelInspection, type Inspection } from '@/services/generated';

import { MeasurementInput, PassFailInput } from './check-inputs';
import { CheckSheet } from './check-sheet';
import { InspectionFooter } from './inspection-footer';
import { InspectionLinks } from './inspection-links';
import { InspectionHeading } from './inspection-summary';
import { buildInspectionValues, buildResultValues, inspectionSchema } from './inspection-values';
import { PhotoStrip } from './photo-strip';

export function InspectionEditor({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation();
  const storedValues = buildInspectionValues(inspection);
  const form = useForm({ resolver: zodResolver(inspectionSchema), defaultValues: storedValues });
  const { control } = form;
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'results' });
  const [isAddingCheck, setIsAddingCheck] = useState(false);

  const removeCheck = (index: number) => {
    const result = form.getValues(`results.${index}`);
    removeWithUndo({ insert, remove }, index, result, t('quality.removed', { name: result.name }));
  };

  return (
    <FormScreen
      title={t('quality.inspection')}
      form={form}
      draftKey={`inspection.${inspection.id}`}
      storedValues={storedValues}
      actions={<InspectionActions inspection={inspection} />}
      footer={<InspectionFooter inspection={inspection} form={form} />}
    >
      <InspectionHeading inspection={inspection} />
      {fields.map((check, index) => {
        const Input = check.kind === 'measurement' ? MeasurementInput : PassFailInput;
        return (
          <Column key={check.id} gap="none">
            <Input control={control} index={index} check={check} />
            {!check.is_from_template && (
              <Button
                variant="text"
                label={t('quality.removeNamed', { name: check.name })}
                onPress={() => removeCheck(index)}
              />
            )}
          </Column>
        );
      })}
      {fields.length === 0 && <Notice tone="blue" message={t('quality.noChecksYet')} />}
      <Button
        variant={fields.length === 0 ? 'tonal' : 'text'}
        icon="plus"
        label={t('quality.addCheck')}
        onPress={() => setIsAddingCheck(true)}
      />
      <PhotoStrip canAdd refType="inspection" refId={inspection.id} />
      <Card>
        <FormTextField multiline control={control} name="notes" label={t('quality.notes')} />
      </Card>
      <InspectionLinks inspection={inspection} />
      {isAddingCheck && (
        <CheckSheet
          otherNames={fields.map(({ name }) => name)}
          onSave={(check) => append(buildResultValues({ ...check, is_from_template: false }))}
          onClose={() => setIsAddingCheck(false)}
        />
      )}
    </FormScreen>
  );
}

function InspectionActions({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, item_id: itemId, lot } = inspection;
  const cancel = useConfirmedCommand(
    {
      title: t('quality.cancelTitle'),
      message: t('quality.cancelMessage'),
      confirmLabel: t('quality.cancel'),
      isDestructive: true,
    },
    (_, options) => cancelInspection({ path: { id }, ...options }),
  );
  return (
    <ActionMenu
      actions={[
        {
          icon: 'source-branch',
          label: t('stock.trace'),
          onPress: () => navigation.push('LotTrace', { itemId, lot }),
        },
        {
          icon: 'ruler',
          label: t('quality.editTemplate'),
          onPress: () => navigation.push('InspectionTemplate', { itemId }),
        },
        inspection.allowed_actions.includes('cancel') && {
          icon: 'close-circle',
          label: t('quality.cancel'),
          isDestructive: true,
          onPress: cancel.run,
        },
      ]}
    />
  );
}
