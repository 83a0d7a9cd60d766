import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { markFormSaved, showRequestError, useSubmit } from '@/components/form';
import { Button, Notice, Row } from '@/components/ui';
import { formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { completeInspection, type Inspection, updateInspection } from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { buildResultInputs, countVerdicts, type InspectionForm } from './inspection-values';
import { RejectionSheet } from './rejection-sheet';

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
