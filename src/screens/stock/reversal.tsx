import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { ReasonSheet } from '@/components/form';
import { Notice } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import type { StockCount, StockTransfer } from '@/services/generated';
import type { Send } from '@/services/use-command';

interface ReversalMenuProps {
  posting: StockCount | StockTransfer;
  label: string;
  /** States the consequence. */
  message: string;
  send: Send<{ reason: string }, unknown>;
}

export function ReversalMenu({ posting, label, message, send }: ReversalMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const canReverse = posting.allowed_actions.includes('reverse');
  return (
    <>
      <ActionMenu
        actions={[canReverse && { icon: 'undo', label, isDestructive: true, onPress: () => setIsOpen(true) }]}
      />
      {isOpen && (
        <ReasonSheet
          title={label}
          message={message}
          confirmLabel={label}
          send={send}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ReversalNotice({ posting }: Pick<ReversalMenuProps, 'posting'>) {
  const { t } = useTranslation();
  if (!posting.reversed_at) return null;
  const values = { time: formatDateTime(posting.reversed_at), reason: posting.reversal_reason ?? '' };
  return <Notice icon="undo" message={t('stock.reversedNotice', values)} />;
}
