import { t } from 'i18next';

import type { ServerFile } from '@/hooks/use-file-actions';

import { type LabelType, renderLabels, type RenderLabelsData, renderTraveller } from './generated';

export interface LabelSubject {
  type: LabelType;
  /** For a lot, its item's id. */
  id?: string;
  lot?: string;
  /** The SKU, code or number that titles the label and names its file. */
  name: string;
}

export const describeLabelFile = (
  { type, id, lot, name }: LabelSubject,
  query?: RenderLabelsData['query'],
): ServerFile => ({
  name: t('scan.labels.fileName', { name }),
  download: (options) => renderLabels({ query: { type, id, lot, ...query }, ...options }),
});

export const describeTravellerFile = ({ id, name }: { id: string; name: string }): ServerFile => ({
  name: t('scan.labels.travellerFileName', { name }),
  download: (options) => renderTraveller({ path: { id }, ...options }),
});
