import { t } from 'i18next';

import type { Tone } from '@/constants/colors';

export function describeShipmentStatus({ reversed_at: reversedAt }: { reversed_at?: string }): {
  label: string;
  tone: Tone;
} {
  return reversedAt
    ? { label: t('sales.orders.linkStatuses.reversed'), tone: 'slate' }
    : { label: t('sales.orders.linkStatuses.shipped'), tone: 'green' };
}
