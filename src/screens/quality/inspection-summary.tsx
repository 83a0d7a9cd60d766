import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, SummaryCard } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { useAppNavigation } from '@/navigation/hooks';
import type { Inspection, InspectionStatus } from '@/services/generated';

import { describeSource } from './descriptions';

const STATUS_TONES: Record<InspectionStatus, Tone> = {
  pending: 'blue',
  passed: 'green',
  failed: 'red',
  cancelled: 'slate',
};

export function InspectionStatusPill({ status }: { status: InspectionStatus }) {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`quality.statuses.${status}`)} />;
}

export function InspectionHeading({ inspection, children }: { inspection: Inspection; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SummaryCard
      icon={RECORD_ICONS.inspection}
      overline={t('stock.lotCode', { lot: inspection.lot })}
      title={inspection.item_name}
      subtitle={describeSource(inspection)}
      onPress={() => navigation.push('LotTrace', { itemId: inspection.item_id, lot: inspection.lot })}
    >
      {children}
    </SummaryCard>
  );
}
