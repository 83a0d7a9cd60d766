import { t } from 'i18next';

import { formatNumber } from '@/lib/format';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

export const formatFileSize = (sizeBytes: number): string =>
  sizeBytes < MEGABYTE
    ? t('documents.kilobytes', { size: formatNumber(Math.ceil(sizeBytes / KILOBYTE)) })
    : t('documents.megabytes', { size: formatNumber(sizeBytes / MEGABYTE, 1) });
