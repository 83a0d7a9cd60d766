import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, FormTextField, useSubmit } from '@/components/form';
import { RecordDetail } from '@/components/record-detail';
import { Button, ListRow, Notice, Pill, RowGroup, Sheet } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { wholeNumber } from '@/lib/schemas';
import { type NumberPrefix, type NumberSequence, type RecordType, updateNumberSequence } from '@/services/generated';
import { useNumberSequences } from '@/services/settings';

const RECORD_TYPES = {
  QT: 'quote',
  SO: 'sales_order',
  DN: 'shipment',
  PO: 'purchase_order',
  GR: 'receipt',
  WO: 'work_order',
  INV: 'invoice',
  CN: 'credit_note',
  NC: 'non_conformance',
  MJ: 'maintenance_job',
} as const satisfies Record<NumberPrefix, RecordType>;

const sequenceSchema = z.object({ next_sequence: wholeNumber });

export function DocumentNumbersScreen() {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<NumberSequence>();
  return (
    <RecordDetail title={t('admin.settings.numbers')} query={useNumberSequences()}>
      {({ data: sequences }) => (
        <>
          <Notice tone="blue" icon="information" message={t('admin.settings.numbersNotice')} />
          <RowGroup>
            {sequences.map((sequence) => (
              <ListRow
                key={sequence.prefix}
                icon={RECORD_ICONS[RECORD_TYPES[sequence.prefix]]}
                tone={sequence.is_editable ? 'blue' : 'slate'}
                title={t(`common.recordTypes.${RECORD_TYPES[sequence.prefix]}`)}
                subtitle={t('admin.settings.nextNumber', { number: sequence.next_number })}
                trailing={
                  !sequence.is_editable && <Pill tone="slate" icon="lock" label={t('admin.settings.numberLocked')} />
                }
                onPress={sequence.is_editable ? () => setEdited(sequence) : undefined}
              />
            ))}
          </RowGroup>
          {edited && <SequenceSheet sequence={edited} onClose={() => setEdited(undefined)} />}
        </>
      )}
    </RecordDetail>
  );
}

function SequenceSheet({
  sequence: { prefix, next_sequence },
  onClose,
}: {
  sequence: NumberSequence;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(sequenceSchema),
    defaultValues: { next_sequence: String(next_sequence) },
  });
  const { submit, isPending } = useSubmit(form, (body) => updateNumberSequence({ path: { prefix }, body }), onClose);
  return (
    <Sheet title={t(`common.recordTypes.${RECORD_TYPES[prefix]}`)} onClose={onClose}>
      <FormTextField
        selectTextOnFocus
        control={form.control}
        name="next_sequence"
        label={t('admin.settings.nextSequence')}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
