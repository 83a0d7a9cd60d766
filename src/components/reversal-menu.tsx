import { useState } from 'react';

import type { ReversalInput } from '@/services/generated';
import type { Send } from '@/services/use-command';

import { ActionMenu } from './action-menu';
import { ReasonSheet } from './form';

interface ReversalMenuProps {
  /** A specific verb, such as "Reverse receipt". */
  label: string;
  /** States the consequence. */
  message: string;
  send: Send<ReversalInput, unknown>;
}

/** The menu of a record whose only command is its reversal. */
export function ReversalMenu({ label, message, send }: ReversalMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionMenu actions={[{ icon: 'undo', label, isDestructive: true, onPress: () => setIsOpen(true) }]} />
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
