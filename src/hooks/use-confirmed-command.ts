import { type Command, type Send, useCommand } from '@/services/use-command';
import { askConfirmation, type Confirmation } from '@/stores/overlays';

/** Returns a command that runs only after the user has confirmed its consequence. */
export function useConfirmedCommand<Result>(
  confirmation: Confirmation,
  send: Send<void, Result>,
  onSuccess?: (result: Result) => void,
): Command<void> {
  const { run, isPending } = useCommand(send, { onSuccess });
  return { run: () => void askConfirmation(confirmation).then((isConfirmed) => isConfirmed && run()), isPending };
}
