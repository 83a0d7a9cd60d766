import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scan/scan-button';
import { sizes } from '@/constants/metrics';
import type { Routes } from '@/navigation/routes';

/** Scans a work order's code, or an operation's on its traveller. */
export function TravellerScanButton({ onScan }: { onScan: (params: Routes['Operation']) => void }) {
  const { t } = useTranslation();
  return (
    <ScanButton
      title={t('production.shopFloor.scanTraveller')}
      size={sizes.shopFloorTouch}
      types={['work_order', 'operation']}
      onScan={({ id, seq }) => onScan({ workOrderId: id, ...(seq !== undefined && { seq: String(seq) }) })}
    />
  );
}
