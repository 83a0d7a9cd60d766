import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

import { type ScanOptions, ScanSheet } from './scan-sheet';

interface ScanButtonProps extends ScanOptions {
  /** Draws the button as a tinted square, as beside a search field. */
  isTonal?: boolean;
  size?: number;
}

/** An icon button that opens the scanner. Its title is also its accessibility label. */
export function ScanButton({ isTonal, size, ...options }: ScanButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="barcode-scan"
        label={options.title ?? t('scan.title')}
        isTonal={isTonal}
        size={size}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScanSheet {...options} onClose={() => setIsOpen(false)} />}
    </>
  );
}
