import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/action-menu';
import { SendSheet, useIsMailConfigured } from '@/components/send-sheet';
import type { CreditNote, Invoice } from '@/services/generated';
import type { Send } from '@/services/use-command';

interface DocumentMenuProps {
  document: Invoice | CreditNote;
  send: Send<{ email: string }, unknown>;
  otherAction?: MenuAction | false;
}

/** The menu of an invoice or a credit note. */
export function DocumentMenu({ document, send, otherAction }: DocumentMenuProps) {
  const { t } = useTranslation();
  const canMail = useIsMailConfigured() && document.allowed_actions.includes('send');
  const [isSending, setIsSending] = useState(false);
  const label = t('finance.mail');
  return (
    <>
      <ActionMenu actions={[canMail && { icon: 'send', label, onPress: () => setIsSending(true) }, otherAction]} />
      {isSending && (
        <SendSheet title={label} email={document.customer_email} send={send} onClose={() => setIsSending(false)} />
      )}
    </>
  );
}
