import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { Disposition, NonConformance } from '@/services/generated';

const TONES: Record<Disposition, Tone> = {
  open: 'red',
  rework: 'violet',
  scrap: 'slate',
  use_as_is: 'green',
  return: 'cyan',
};

export function DispositionPill({ nonConformance: { disposition, status } }: { nonConformance: NonConformance }) {
  const { t } = useTranslation();
  const isInRework = disposition === 'rework' && status === 'open';
  const label = isInRework
    ? t('quality.nonConformances.inRework')
    : t(`quality.nonConformances.dispositions.${disposition}`);
  return <Pill tone={TONES[disposition]} label={label} />;
}
