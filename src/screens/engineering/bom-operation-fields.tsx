import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDecimalField, FormReferenceField, FormTextField, removeWithUndo } from '@/components/form';
import { Button, Card, IconButton, Notice, Row, Section, Text } from '@/components/ui';
import { WorkCentrePicker } from '@/components/work-centre-picker';

import { type BomControl, getNextSeq } from './bom-form';

export function BomOperationFields({ control }: { control: BomControl }) {
  const { t } = useTranslation();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'operations' });
  const operations = useWatch({ control, name: 'operations' });

  const addOperation = () =>
    append(
      { seq: getNextSeq(operations), name: '', work_centre: null, minutes_per_unit: '' },
      { focusName: `operations.${fields.length}.name` },
    );

  const getOperationName = (index: number) =>
    operations[index]?.name || t('production.operation.unnamed', { seq: operations[index]?.seq ?? '' });

  const removeOperation = (index: number) =>
    removeWithUndo(
      { insert, remove },
      index,
      operations[index],
      t('items.lineRemoved', { name: getOperationName(index) }),
    );

  return (
    <Section title={t('engineering.bom.routing')} aside={fields.length > 0 ? String(fields.length) : undefined}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row align="flex-start">
            <FormTextField
              flex={1}
              control={control}
              name={`operations.${index}.seq`}
              label={t('engineering.editor.seq')}
              inputMode="numeric"
            />
            <FormTextField
              flex={3}
              control={control}
              name={`operations.${index}.name`}
              label={t('engineering.editor.operationName')}
            />
            <IconButton
              icon="delete"
              color="textSecondary"
              label={t('items.removeLine', { name: getOperationName(index) })}
              onPress={() => removeOperation(index)}
            />
          </Row>
          <Row align="flex-start">
            <FormReferenceField
              flex={3}
              control={control}
              name={`operations.${index}.work_centre`}
              label={t('engineering.workCentre.one')}
              renderPicker={(controls) => <WorkCentrePicker {...controls} />}
            />
            <FormDecimalField
              flex={2}
              control={control}
              name={`operations.${index}.minutes_per_unit`}
              label={t('engineering.editor.minutes')}
              isRightAligned
            />
          </Row>
        </Card>
      ))}
      {fields.length === 0 && <Notice tone="blue" message={t('engineering.editor.operationsHint')} />}
      <Button variant="tonal" icon="plus" label={t('engineering.editor.addOperation')} onPress={addOperation} />
      {fields.length > 1 && (
        <Text variant="caption" weight="regular" color="textSecondary" align="center">
          {t('engineering.editor.routingHint')}
        </Text>
      )}
    </Section>
  );
}
