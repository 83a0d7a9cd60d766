import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, FormTextField, removeWithUndo } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, IconButton, Notice } from '@/components/ui';
import type { Company } from '@/services/generated';
import { useCompany } from '@/services/settings';

import { useCompanyForm } from './company-form';

const MAX_REASON_COUNT = 50;

export function ScrapReasonsScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('admin.settings.scrapReasons')} query={useCompany()}>
      {(company) => <ScrapReasonsEditor company={company} />}
    </RecordLoader>
  );
}

function ScrapReasonsEditor({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { form, storedValues, submit, isPending } = useCompanyForm(company);
  const { fields, append, insert, remove } = useFieldArray({ control: form.control, name: 'scrap_reasons' });
  const removeReason = (index: number) =>
    removeWithUndo(
      { insert, remove },
      index,
      form.getValues(`scrap_reasons.${index}`),
      t('admin.settings.reasonRemoved'),
    );

  return (
    <FormScreen
      title={t('admin.settings.scrapReasons')}
      form={form}
      draftKey="scrap-reasons"
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Notice tone="blue" icon="information" message={t('admin.settings.scrapReasonsHint')} />
      <Card>
        {fields.map(({ id }, index) => (
          <FormTextField
            key={id}
            control={form.control}
            name={`scrap_reasons.${index}.text`}
            label={t('admin.settings.reason', { number: index + 1 })}
            accessory={
              fields.length > 1 && (
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('admin.settings.removeReason', { number: index + 1 })}
                  onPress={() => removeReason(index)}
                />
              )
            }
          />
        ))}
      </Card>
      {fields.length < MAX_REASON_COUNT && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('admin.settings.addReason')}
          onPress={() => append({ text: '' })}
        />
      )}
    </FormScreen>
  );
}
