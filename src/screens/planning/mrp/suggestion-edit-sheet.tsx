import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDecimalField, FormError, FormReferenceField, useSubmit } from '@/components/form';
import { PartnerPicker } from '@/components/partner-picker';
import { Button, Notice, Sheet } from '@/components/ui';
import { formatQty } from '@/lib/format';
import { optionalReference, positiveDecimal } from '@/lib/schemas';
import { type MrpSuggestion, updateMrpSuggestion } from '@/services/generated';

const editSchema = z.object({ qty: positiveDecimal, supplier: optionalReference });

export function SuggestionEditSheet({ suggestion, onClose }: { suggestion: MrpSuggestion; onClose: () => void }) {
  const { t } = useTranslation();
  const { id, version, unit, supplier_id, supplier_name = '' } = suggestion;
  const form = useForm({
    resolver: zodResolver(editSchema),
    defaultValues: { qty: suggestion.qty, supplier: supplier_id ? { id: supplier_id, name: supplier_name } : null },
  });
  const { submit, isPending } = useSubmit(
    form,
    ({ qty, supplier }) => updateMrpSuggestion({ path: { id }, body: { qty, supplier_id: supplier?.id, version } }),
    onClose,
  );
  return (
    <Sheet title={t('planning.suggestion.edit')} onClose={onClose}>
      <FormDecimalField
        control={form.control}
        name="qty"
        label={t('common.quantity')}
        suffix={unit}
        hint={t('planning.suggestion.suggestedQty', { qty: formatQty(suggestion.suggested_qty, unit) })}
      />
      {suggestion.action === 'buy' ? (
        <FormReferenceField
          control={form.control}
          name="supplier"
          label={t('planning.suggestion.supplier')}
          renderPicker={(controls) => <PartnerPicker kind="supplier" {...controls} />}
        />
      ) : (
        <Notice tone="slate" message={t('planning.suggestion.editMakeHint')} />
      )}
      <FormError form={form} />
      <Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
