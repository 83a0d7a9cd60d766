import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Binding } from '@/components/form/fields';
import { joinParts } from '@/lib/format';

import { SearchSelectField } from './search-select-field';
import { findTimezones, formatTimezone } from './timezones';

export function CurrencyField<Values extends FieldValues>(binding: Binding<Values>) {
  const { t } = useTranslation();
  const namesByCode: Record<string, string> = t('auth.currencies', { returnObjects: true });
  const findChoices = (searchText: string) => {
    const text = searchText.toUpperCase();
    const choices = Object.entries(namesByCode)
      .filter(([code, name]) => `${code} ${name}`.toUpperCase().includes(text))
      .map(([code, name]) => ({ value: code, title: name, subtitle: code }));
    const isUnlistedCode = /^[A-Z]{3}$/.test(text) && !(text in namesByCode);
    return isUnlistedCode ? [...choices, { value: text, title: text }] : choices;
  };
  return (
    <SearchSelectField
      {...binding}
      label={t('auth.currency')}
      hint={t('auth.currencyHint')}
      formatValue={(code) => joinParts(code, namesByCode[code])}
      findChoices={findChoices}
      noMatchesMessage={t('auth.currencyMissing')}
    />
  );
}

export function TimezoneField<Values extends FieldValues>(props: Binding<Values> & { hint?: string }) {
  const { t } = useTranslation();
  const findChoices = (searchText: string) =>
    findTimezones(searchText).map((timezone) => {
      const parts = formatTimezone(timezone).split('/');
      return { value: timezone, title: parts.at(-1) ?? timezone, subtitle: parts.slice(0, -1).join(', ') };
    });
  return (
    <SearchSelectField
      {...props}
      label={t('auth.timezone')}
      formatValue={formatTimezone}
      findChoices={findChoices}
      noMatchesMessage={t('auth.timezoneMissing')}
    />
  );
}
