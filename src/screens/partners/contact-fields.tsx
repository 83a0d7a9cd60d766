import { type Control, type FieldValues, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, removeWithUndo } from '@/components/form';
import { Button, Card, IconButton, Row, Section } from '@/components/ui';

import { buildContactValues, type PartnerValues } from './partner-form';

interface ContactFieldsProps {
  control: Control<PartnerValues, unknown, FieldValues>;
  getValues: () => PartnerValues;
}

export function ContactFields({ control, getValues }: ContactFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'contacts' });

  const removeContact = (index: number) =>
    removeWithUndo(
      { insert, remove },
      index,
      buildContactValues(getValues().contacts[index] ?? {}),
      t('partners.contactRemoved'),
    );

  return (
    <Section title={t('partners.contacts')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row align="flex-start" gap="xs">
            <FormTextField
              flex={1}
              control={control}
              name={`contacts.${index}.name`}
              label={t('partners.contactName')}
              autoCapitalize="words"
            />
            <IconButton
              icon="delete"
              color="textSecondary"
              label={t('partners.removeContact')}
              onPress={() => removeContact(index)}
            />
          </Row>
          <FormTextField control={control} name={`contacts.${index}.role`} label={t('partners.role')} />
          <FormTextField
            control={control}
            name={`contacts.${index}.phone`}
            label={t('partners.phone')}
            inputMode="tel"
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.email`}
            label={t('partners.email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      ))}
      <Button
        variant="tonal"
        icon="plus"
        label={t('partners.addContact')}
        onPress={() => append(buildContactValues({}))}
      />
    </Section>
  );
}
