import { t } from 'i18next';

import type { Tone } from '@/constants/colors';
import { formatDate } from '@/lib/format';
import type { QuoteRow, QuoteStatus } from '@/services/generated';

const QUOTE_TONES: Record<QuoteStatus, Tone> = {
  draft: 'slate',
  sent: 'blue',
  accepted: 'green',
  rejected: 'red',
  expired: 'amber',
};

export const describeQuoteStatus = (status: QuoteStatus) => ({
  label: t(`sales.quotes.statuses.${status}`),
  tone: QUOTE_TONES[status],
});

export const describeValidity = ({ status, valid_until: date }: Pick<QuoteRow, 'status' | 'valid_until'>): string =>
  t(status === 'expired' ? 'sales.quotes.expiredOn' : 'sales.quotes.validUntilDate', { date: formatDate(date) });
