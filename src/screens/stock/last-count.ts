import { t } from 'i18next';

import { getSiteDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import type { Location } from '@/services/generated';

export const describeLastCount = ({ last_counted_at: countedAt }: Location): string =>
  countedAt
    ? t('stock.locations.lastCounted', { time: formatDate(getSiteDate(countedAt)) })
    : t('stock.locations.neverCounted');
