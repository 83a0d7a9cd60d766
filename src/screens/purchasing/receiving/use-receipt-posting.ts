import { t } from 'i18next';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { markFormSaved, showRequestError } from '@/components/form';
import { usePosting } from '@/hooks/use-posting';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { PurchaseOrder, PurchaseOrderLine, ReceiptInput } from '@/services/generated';
import type { PostingDraft } from '@/services/postings';
import { describeError, getProblem } from '@/services/problem';
import { askConfirmation } from '@/stores/overlays';

import { buildReceiptLines, listOverReceipts, type receiveSchema, type ReceiveValues } from './receive-values';

export type ReceiveForm = UseFormReturn<ReceiveValues, unknown, z.output<typeof receiveSchema>>;

function buildDraft(order: PurchaseOrder, payload: ReceiptInput): PostingDraft {
  const lines = order.lines.filter(({ id }) => payload.lines.some((input) => input.purchase_order_line_id === id));
  const [onlyInput] = payload.lines.length === 1 ? payload.lines : [];
  const title = onlyInput
    ? t('purchasing.receive.postingTitle', { qty: formatQty(onlyInput.qty), item: lines[0]?.item_name ?? '' })
    : t('purchasing.receive.postingTitleOfLines', { count: payload.lines.length });
  const itemIds = lines.map((line) => line.item_id);
  return { type: 'receipt', payload, title, detail: joinParts(order.number, order.supplier_name), itemIds };
}

const confirmOverReceipt = (message: string): Promise<boolean> =>
  askConfirmation({
    title: t('purchasing.receive.overTitle'),
    message,
    confirmLabel: t('purchasing.receive.overConfirm'),
  });

function describeOverReceipts(lines: PurchaseOrderLine[]): string {
  const sentences = lines.map(({ item_name: item, qty, qty_received: total, unit }) =>
    t('purchasing.receive.overLine', { item, total: formatQty(total, unit), ordered: formatQty(qty, unit) }),
  );
  return [...sentences, t('purchasing.receive.overConsequence')].join('\n');
}

/** Posts the form, after a confirmation if a line goes above 110%. `lines` stays as it was submitted while posting. */
export function useReceiptPosting(
  form: ReceiveForm,
  order: PurchaseOrder,
  liveLines: PurchaseOrderLine[],
  queuedEventId: string | undefined,
) {
  const navigation = useAppNavigation();
  const [submittedLines, setSubmittedLines] = useState<PurchaseOrderLine[]>();

  const post = (payload: ReceiptInput) => {
    setSubmittedLines(liveLines);
    posting.run(buildDraft(order, payload));
  };
  const postIfConfirmed = async (payload: ReceiptInput, message: string) => {
    if (await confirmOverReceipt(message)) post({ ...payload, confirm_over_receipt: true });
  };

  const posting = usePosting({
    queuedEventId,
    onDone: (outcome) => {
      markFormSaved(form);
      if (outcome.status === 'posted') navigation.replace('Receipt', { id: outcome.id });
      else navigation.goBack();
    },
    onError: (error, draft) => {
      setSubmittedLines(undefined);
      // Someone else has received more of the line since this phone loaded the order.
      if (getProblem(error)?.code === 'over_receipt' && draft.type === 'receipt') {
        void postIfConfirmed(draft.payload, describeError(error));
      } else showRequestError(form, error);
    },
  });

  const submit = form.handleSubmit(
    ({ entries }) => {
      const payload = { purchase_order_id: order.id, lines: buildReceiptLines(liveLines, entries) };
      const overReceipts = listOverReceipts(liveLines, payload);
      return overReceipts.length > 0 ? postIfConfirmed(payload, describeOverReceipts(overReceipts)) : post(payload);
    },
    () => form.setError('root', { message: t('common.checkFields') }),
  );

  return { submit: () => void submit(), isPending: posting.isPending, lines: submittedLines ?? liveLines };
}
