import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, FormStepper, markFormSaved, showRequestError, useSubmit } from '@/components/form';
import { Button, Counter, CounterRow, Notice, Row, Sheet } from '@/components/ui';
import { formatQty } from '@/lib/format';
import { parseDecimal } from '@/lib/schemas';
import { useAppNavigation } from '@/navigation/hooks';
import { completeInspection, type Inspection, updateInspection } from '@/services/generated';
import { type Send, useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { createQtySchema } from './check-form';
import { buildResultInputs, countVerdicts, type InspectionForm } from './inspection-values';

export function InspectionFooter({ inspection, form }: { inspection: Inspection; form: InspectionForm }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const results = useWatch({ control: form.control, name: 'results' });
  const [isRejecting, setIsRejecting] = useState(false);
  const { passedCount, failedCount } = countVerdicts(results);
  const isPassing = results.length > 0 && passedCount === results.length;
  const path = { id: inspection.id };

  const buildBody = () => ({ results: buildResultInputs(form.getValues('results')), notes: form.getValues('notes') });
  const pass = useSubmit(
    form,
    (_, options) => completeInspection({ path, body: buildBody(), ...options }),
    () => showToast({ message: t('quality.released', { qty: formatQty(inspection.qty, inspection.unit) }) }),
  );
  // A draft may be incomplete, so it skips the form's validation.
  const saveDraft = useCommand(
    () => updateInspection({ path, body: { ...buildBody(), version: form.getValues('version') } }),
    {
      onSuccess: () => {
        markFormSaved(form);
        showToast({ message: t('quality.draftSaved') });
        navigation.goBack();
      },
      onError: (error) => showRequestError(form, error),
    },
  );
  const askRejectedQty = form.handleSubmit(
    () => setIsRejecting(true),
    () => form.setError('root', { message: t('common.checkFields') }),
  );

  return (
    <>
      {failedCount > 0 && <Notice message={t('quality.failureNotice', { failedCount, count: results.length })} />}
      {isPassing && <Notice tone="green" message={t('quality.passNotice')} />}
      <Row>
        <Button
          flex={1}
          variant="outlined"
          label={t('common.save')}
          isPending={saveDraft.isPending}
          onPress={saveDraft.run}
        />
        {failedCount > 0 ? (
          <Button flex={2} variant="danger" label={t('quality.submitFailed')} onPress={() => void askRejectedQty()} />
        ) : (
          <Button
            flex={2}
            label={t(isPassing ? 'quality.submitPassed' : 'quality.submit')}
            disabled={results.length === 0}
            isPending={pass.isPending}
            onPress={pass.submit}
          />
        )}
      </Row>
      {isRejecting && (
        <RejectionSheet
          inspection={inspection}
          send={(rejection, options) =>
            completeInspection({ path, body: { ...buildBody(), ...rejection }, ...options })
          }
          onRejected={() => markFormSaved(form)}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}

interface RejectionSheetProps {
  inspection: Inspection;
  send: Send<{ rejected_qty: string }, unknown>;
  onRejected: () => void;
  onClose: () => void;
}

function RejectionSheet({ inspection: { qty, unit }, send, onRejected, onClose }: RejectionSheetProps) {
  const { t } = useTranslation();
  const schema = z.object({ rejected_qty: createQtySchema(qty, unit) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { rejected_qty: qty } });
  const { submit, isPending } = useSubmit(form, send, () => {
    onRejected();
    onClose();
  });
  const rejectedQty = parseDecimal(useWatch({ control: form.control, name: 'rejected_qty' })) ?? Big(0);
  const acceptedQty = rejectedQty.lt(qty) ? Big(qty).minus(rejectedQty) : Big(0);
  return (
    <Sheet title={t('quality.rejectTitle')} onClose={onClose}>
      <FormStepper control={form.control} name="rejected_qty" label={t('quality.rejectedQty')} />
      <CounterRow>
        <Counter tone="red" label={t('quality.staysHeld')} value={formatQty(rejectedQty, unit)} />
        <Counter tone="green" label={t('quality.isReleased')} value={formatQty(acceptedQty, unit)} />
      </CounterRow>
      <FormError form={form} />
      <Button
        variant="danger"
        label={t('quality.reject', { qty: formatQty(rejectedQty, unit) })}
        isPending={isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
