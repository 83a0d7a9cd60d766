import { useTranslation } from 'react-i18next';

import { FormDecimalField, FormScreen, FormTextField } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, IconButton, Row, Section } from '@/components/ui';
import { useHistoryAction } from '@/hooks/use-history-action';
import { EmailField } from '@/screens/auth/credential-fields';
import type { Company } from '@/services/generated';
import { useCompany } from '@/services/settings';

import { useCompanyForm } from './company-form';
import { LogoCard } from './logo-card';

export function CompanyEditorScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('admin.settings.details')} query={useCompany()}>
      {(company) => <CompanyEditor company={company} />}
    </RecordLoader>
  );
}

function CompanyEditor({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { form, storedValues, submit, isPending } = useCompanyForm(company);
  const { control } = form;
  const history = useHistoryAction('company', company.id);
  return (
    <FormScreen
      title={t('admin.settings.details')}
      form={form}
      draftKey="company"
      storedValues={storedValues}
      actions={<IconButton {...history} />}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <LogoCard />
      <Card>
        <FormTextField control={control} name="name" label={t('auth.companyName')} autoCapitalize="words" />
        <FormTextField multiline control={control} name="address" label={t('admin.settings.address')} />
        <EmailField control={control} name="email" />
        <FormTextField control={control} name="phone" label={t('admin.settings.phone')} inputMode="tel" />
      </Card>
      <Section title={t('admin.settings.invoicing')} aside={company.currency}>
        <Card>
          <Row align="flex-start">
            <FormTextField
              flex={3}
              control={control}
              name="tax_id"
              label={t('admin.settings.taxId')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormDecimalField
              flex={2}
              control={control}
              name="tax_rate_pct"
              label={t('admin.settings.taxRate')}
              suffix="%"
              placeholder="0"
            />
          </Row>
          <FormTextField
            multiline
            control={control}
            name="payment_instructions"
            label={t('admin.settings.paymentInstructions')}
            hint={t('admin.settings.paymentInstructionsHint')}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
