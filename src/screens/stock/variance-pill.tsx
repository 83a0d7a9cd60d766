import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';

import { formatChange } from './move-rows';

export function VariancePill({ qty }: { qty: Big | string }) {
  const { t } = useTranslation();
  if (Big(qty).eq(0)) return <Pill tone="green" icon="check" label={t('stock.count.matches')} />;
  return <Pill tone={Big(qty).lt(0) ? 'red' : 'amber'} label={formatChange(qty)} />;
}
