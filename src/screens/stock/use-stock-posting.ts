import { t } from 'i18next';
import type { FieldValues } from 'react-hook-form';

import { markFormSaved, showRequestError } from '@/components/form';
import type { AnyForm } from '@/components/form/use-submit';
import { usePosting } from '@/hooks/use-posting';
import { useAppNavigation } from '@/navigation/hooks';
import type { PostingDraft } from '@/services/postings';

interface StockPostingOptions<Output> {
  queuedEventId: string | undefined;
  /** Replaces the form once the server has the posting. */
  resultRoute: 'StockTransfer' | 'PostedCount';
  /** Returns undefined to post nothing. */
  buildDraft: (values: Output) => PostingDraft | Promise<PostingDraft | undefined>;
}

/** Connects the Move or Count form to the queue. */
export function useStockPosting<Values extends FieldValues, Output>(
  form: AnyForm<Values, Output>,
  { queuedEventId, resultRoute, buildDraft }: StockPostingOptions<Output>,
) {
  const navigation = useAppNavigation();
  const posting = usePosting({
    queuedEventId,
    onDone: (outcome) => {
      markFormSaved(form);
      if (outcome.status === 'posted' && !queuedEventId) navigation.replace(resultRoute, { id: outcome.id });
      else navigation.goBack();
    },
    onError: (error) => showRequestError(form, error),
  });
  const submit = form.handleSubmit(
    async (values) => {
      const draft = await buildDraft(values);
      if (draft) posting.run(draft);
    },
    () => form.setError('root', { message: t('common.checkFields') }),
  );
  return { submit: () => void submit(), isPending: posting.isPending };
}
