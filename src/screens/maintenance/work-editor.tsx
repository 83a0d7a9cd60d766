import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormScreen, FormStepper, FormTextField, useSubmit } from '@/components/form';
import { ItemPicker } from '@/components/item-picker';
import { RecordLinks } from '@/components/record-links';
import {
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Section,
  Text,
  Touchable,
} from '@/components/ui';
import { formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { completeMaintenanceJob, type Item, type MaintenanceJob, updateMaintenanceJob } from '@/services/generated';
import { askConfirmation, showToast } from '@/stores/overlays';

import { describeProgress } from './descriptions';
import { JobActions, JobHeading } from './job-heading';
import { buildWorkValues, type WorkControl, workSchema } from './work-form';

export function WorkEditor({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedValues = buildWorkValues(job);
  const form = useForm({ resolver: zodResolver(workSchema), defaultValues: storedValues });
  const { control } = form;
  const path = { id: job.id };
  const save = useSubmit(
    form,
    (body) => updateMaintenanceJob({ path, body }),
    () => navigation.goBack(),
  );
  const complete = useSubmit(
    form,
    (body, options) => completeMaintenanceJob({ path, body, ...options }),
    () => showToast({ message: t('maintenance.completed', { number: job.number }) }),
  );

  const confirmCompletion = async () => {
    const count = form.getValues('checklist').filter(({ done }) => !done).length;
    const confirmation = {
      title: t('maintenance.untickedTitle', { count }),
      message: t('maintenance.untickedMessage'),
      confirmLabel: t('maintenance.completeAnyway'),
    };
    if (count === 0 || (await askConfirmation(confirmation))) complete.submit();
  };

  return (
    <FormScreen
      title={t('maintenance.job')}
      form={form}
      draftKey={`maintenance-job.${job.id}`}
      storedValues={storedValues}
      actions={<JobActions job={job} />}
      footer={
        <Row>
          <Button
            flex={1}
            variant="outlined"
            label={t('common.save')}
            isPending={save.isPending}
            onPress={save.submit}
          />
          <Button
            flex={2}
            icon="check"
            label={t('maintenance.completeJob')}
            isPending={complete.isPending}
            onPress={() => void confirmCompletion()}
          />
        </Row>
      }
    >
      <JobHeading job={job} />
      <ChecklistField control={control} />
      <PartsField control={control} />
      <Section title={t('maintenance.report')}>
        <Card>
          <Row align="flex-start">
            <FormTextField
              flex={1}
              control={control}
              name="downtime_min"
              label={t('maintenance.downtime')}
              suffix={t('maintenance.minuteUnit')}
              inputMode="numeric"
              placeholder={job.down_since ? t('maintenance.automatic') : '0'}
            />
            {job.down_since ? (
              <FormDateField flex={1} control={control} name="expected_up_date" label={t('maintenance.expectedUp')} />
            ) : null}
          </Row>
          <FormTextField multiline control={control} name="notes" label={t('maintenance.notes')} />
        </Card>
      </Section>
      <RecordLinks type="maintenance_job" id={job.id} />
    </FormScreen>
  );
}

function ChecklistField({ control }: { control: WorkControl }) {
  const { t } = useTranslation();
  const { value: checklist, onChange } = useController({ control, name: 'checklist' }).field;
  if (checklist.length === 0) return null;
  const toggle = (toggledIndex: number) =>
    onChange(checklist.map((entry, index) => (index === toggledIndex ? { ...entry, done: !entry.done } : entry)));
  return (
    <Section title={t('maintenance.checklist')} aside={describeProgress(checklist)}>
      <RowGroup>
        {checklist.map(({ title, done }, index) => (
          <Touchable key={index} role="checkbox" aria-label={title} aria-checked={done} onPress={() => toggle(index)}>
            <ListRow
              leading={
                <Icon
                  name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  size={24}
                  color={done ? 'primary' : 'controlOutline'}
                />
              }
              title={title}
            />
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

function PartsField({ control }: { control: WorkControl }) {
  const { t } = useTranslation();
  const { fields, append, remove, insert } = useFieldArray({ control, name: 'parts' });
  const parts = useWatch({ control, name: 'parts' });
  const [isPicking, setIsPicking] = useState(false);

  const addParts = (items: Item[]) =>
    append(
      items
        .filter(({ id }) => !parts.some((part) => part.item_id === id))
        .map(({ id, name, unit, available_qty }) => ({ item_id: id, item_name: name, unit, available_qty, qty: '1' })),
      { shouldFocus: false },
    );
  const removePart = (index: number) => {
    const part = parts[index];
    if (!part) return;
    remove(index);
    showToast({
      message: t('maintenance.partRemoved', { name: part.item_name }),
      action: { label: t('common.undo'), onPress: () => insert(index, part, { shouldFocus: false }) },
    });
  };

  return (
    <Section title={t('maintenance.parts')} aside={fields.length > 0 ? t('maintenance.partsHint') : undefined}>
      {fields.map((part, index) => (
        <Card key={part.id}>
          <Row gap="xs">
            <Column gap="none" flex={1}>
              <Text weight="semibold">{part.item_name}</Text>
              <Text variant="meta" color="textSecondary">
                {t('maintenance.available', { qty: formatQty(part.available_qty, part.unit) })}
              </Text>
            </Column>
            <FormStepper
              flex={1.3}
              control={control}
              name={`parts.${index}.qty`}
              label={t('maintenance.partQty', { name: part.item_name })}
            />
            <IconButton
              icon="delete"
              color="textSecondary"
              label={t('maintenance.removePart', { name: part.item_name })}
              onPress={() => removePart(index)}
            />
          </Row>
        </Card>
      ))}
      <Button variant="tonal" icon="plus" label={t('maintenance.addParts')} onPress={() => setIsPicking(true)} />
      {isPicking && <ItemPicker isMultiple onPick={addParts} onClose={() => setIsPicking(false)} />}
    </Section>
  );
}
