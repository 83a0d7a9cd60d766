import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { FormScreen, FormTextField } from '@/components/form';
import { Button, Card, Column, Notice } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { cancelInspection, type Inspection } from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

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
  const { fields, append, remove } = useFieldArray({ control, name: 'results' });
  const [isAddingCheck, setIsAddingCheck] = useState(false);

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
                onPress={() => remove(index)}
              />
            )}
          </Column>
        );
      })}
      {fields.length === 0 && <Notice tone="blue" message={t('quality.noChecksYet')} />}
      {fields.length === 0 && (
        <Button variant="tonal" icon="plus" label={t('quality.addCheck')} onPress={() => setIsAddingCheck(true)} />
      )}
      <PhotoStrip canAdd refType="inspection" refId={inspection.id} />
      <Card>
        <FormTextField multiline control={control} name="notes" label={t('quality.notes')} />
        {fields.length > 0 && (
          <Button variant="tonal" icon="plus" label={t('quality.addCheck')} onPress={() => setIsAddingCheck(true)} />
        )}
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
  const cancel = useCommand((_: void, options) => cancelInspection({ path: { id }, ...options }));
  const confirmCancellation = async () => {
    const confirmation = {
      title: t('quality.cancelTitle'),
      message: t('quality.cancelMessage'),
      confirmLabel: t('quality.cancel'),
    };
    if (await askConfirmation({ ...confirmation, isDestructive: true })) cancel.run();
  };
  return (
    <ActionMenu
      actions={[
        {
          icon: 'source-branch',
          label: t('quality.traceLot'),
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
          onPress: () => void confirmCancellation(),
        },
      ]}
    />
  );
}
