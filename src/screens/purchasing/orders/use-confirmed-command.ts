import { type Command, type Send, useCommand } from '@/services/use-command';
import { askConfirmation, type Confirmation } from '@/stores/overlays';

/** A command that runs once the user has confirmed it. */
export function useConfirmedCommand(
  confirmation: Confirmation,
  send: Send<void, unknown>,
  onSuccess?: () => void,
): Command<void> {
  const { run, isPending } = useCommand(send, { onSuccess });
  return { isPending, run: () => void askConfirmation(confirmation).then((isConfirmed) => isConfirmed && run()) };
}
