import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDecimalField, FormScreen, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Row, Section, SegmentedControl } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Partner } from '@/services/generated';
import { savePartner, usePartner } from '@/services/partners';

import { ContactFields } from './contact-fields';
import { buildPartnerValues, partnerSchema } from './partner-form';

export function PartnerEditorScreen() {
  const { t } = useTranslation();
  const { id, kind } = useRouteParams<'PartnerEditor'>() ?? {};
  const query = usePartner(id);
  if (!id) return <PartnerEditor partner={{ kind }} />;
  return (
    <RecordLoader title={t('partners.edit')} query={query}>
      {(partner) => <PartnerEditor partner={partner} />}
    </RecordLoader>
  );
}

function PartnerEditor({ partner }: { partner: Partial<Partner> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedValues = buildPartnerValues(partner);
  const form = useForm({ resolver: zodResolver(partnerSchema), defaultValues: storedValues });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => savePartner(partner.id, body, options),
    ({ id }) => (partner.id ? navigation.goBack() : navigation.replace('Partner', { id })),
  );

  return (
    <FormScreen
      title={partner.id ? t('partners.edit') : t(`partners.new.${kind.value === 'both' ? 'all' : kind.value}`)}
      form={form}
      draftKey={`partner.${partner.id ?? 'new'}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
        <SegmentedControl
          options={[
            { value: 'customer', label: t('partners.kinds.customer') },
            { value: 'supplier', label: t('partners.kinds.supplier') },
            { value: 'both', label: t('partners.both') },
          ]}
          value={kind.value}
          onChange={kind.onChange}
        />
      </Card>
      <ContactFields control={control} getValues={form.getValues} />
      <Section title={t('partners.addresses')}>
        <Card>
          <FormTextField multiline control={control} name="billing_address" label={t('partners.billingAddress')} />
          {kind.value !== 'supplier' && (
            <FormTextField
              multiline
              control={control}
              name="shipping_address"
              label={t('partners.shippingAddress')}
              placeholder={t('partners.sameAsBilling')}
            />
          )}
        </Card>
      </Section>
      <Section title={t('partners.termsAndTax')}>
        <Card>
          <Row align="flex-start">
            <FormTextField
              flex={1}
              control={control}
              name="terms_days"
              label={t('partners.terms')}
              inputMode="numeric"
              suffix={t('partners.termsUnit')}
            />
            {kind.value !== 'supplier' && (
              <FormDecimalField
                flex={1}
                control={control}
                name="tax_rate_pct"
                label={t('partners.taxRate')}
                placeholder={t('partners.companyRate')}
                suffix="%"
              />
            )}
          </Row>
          <FormTextField
            control={control}
            name="tax_id"
            label={t('partners.taxId')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
