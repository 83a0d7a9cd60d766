import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PartnerPicker } from '@/components/partner-picker';
import {
  acceptMrpRun,
  acceptMrpSuggestions,
  dismissMrpSuggestions,
  type MrpAcceptance,
  type MrpSuggestionAction,
} from '@/services/generated';
import { getProblem } from '@/services/problem';
import { type Command, type CommandOptions, showErrorToast, useCommand } from '@/services/use-command';
import { askConfirmation, showToast } from '@/stores/overlays';

/** Some suggestions, or every open one of a run. */
type Selection = ({ ids: string[] } | { runId: string; action?: MrpSuggestionAction }) & { supplier_id?: string };

function sendAcceptance(selection: Selection, options: CommandOptions) {
  if ('ids' in selection) return acceptMrpSuggestions({ body: selection, ...options });
  const { runId, ...body } = selection;
  return acceptMrpRun({ path: { id: runId }, body, ...options });
}

/** Accepts suggestions, and asks for a supplier if a buy has none. The caller renders supplierPicker. */
export function useAcceptance(
  onSuccess?: (acceptance: MrpAcceptance) => void,
): Command<Selection> & { supplierPicker: ReactNode } {
  const { t } = useTranslation();
  const [awaitingSupplier, setAwaitingSupplier] = useState<Selection>();

  const handleError = async (error: unknown, selection: Selection) => {
    const problem = getProblem(error);
    if (problem?.code !== 'supplier_required') return showErrorToast(error);
    const isConfirmed = await askConfirmation({
      title: t('planning.accept.supplierTitle'),
      message: t('planning.accept.supplierMessage', {
        count: Number(problem.values?.item_count),
        name: problem.values?.item_name ?? '',
      }),
      confirmLabel: t('planning.accept.supplierConfirm'),
    });
    if (isConfirmed) setAwaitingSupplier(selection);
  };
  const command = useCommand(sendAcceptance, {
    onSuccess,
    onError: (error, selection) => void handleError(error, selection),
  });

  const supplierPicker = awaitingSupplier && (
    <PartnerPicker
      kind="supplier"
      onClose={() => setAwaitingSupplier(undefined)}
      onPick={({ id }) => {
        setAwaitingSupplier(undefined);
        command.run({ ...awaitingSupplier, supplier_id: id });
      }}
    />
  );
  return { ...command, supplierPicker };
}

export function useDismissal(): Command<string[]> {
  const { t } = useTranslation();
  return useCommand((ids: string[], options) => dismissMrpSuggestions({ body: { ids }, ...options }), {
    onSuccess: ({ dismissed_count }) =>
      showToast({ message: t('planning.accept.dismissed', { count: dismissed_count }) }),
  });
}
