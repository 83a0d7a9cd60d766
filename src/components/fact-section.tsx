import { useTranslation } from 'react-i18next';

import { FactRow, RowGroup, Section } from '@/components/ui';

interface Fact {
  label: string;
  value: string | undefined;
  onPress?: () => void;
}

/** Lists the facts that have a value. */
export function FactSection({ facts }: { facts: Fact[] }) {
  const { t } = useTranslation();
  if (!facts.some(({ value }) => value)) return null;
  return (
    <Section title={t('common.details')}>
      <RowGroup>
        {facts.map(({ value, ...fact }) => value && <FactRow key={fact.label} value={value} {...fact} />)}
      </RowGroup>
    </Section>
  );
}
