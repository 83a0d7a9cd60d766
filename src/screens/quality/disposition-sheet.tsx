import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ColleaguePicker } from '@/components/colleague-picker';
import { FormDateField, FormError, FormReferenceField, FormTextField, useSubmit } from '@/components/form';
import { Button, ListRow, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { getToday } from '@/lib/dates';
import { formatQty, joinParts } from '@/lib/format';
import { optionalReference, optionalText } from '@/lib/schemas';
import {
  acceptNonConformance,
  createSupplierReturn,
  type NonConformance,
  reworkNonConformance,
  scrapNonConformance,
} from '@/services/generated';
import type { CommandOptions } from '@/services/use-command';

const CHOICES = [
  { disposition: 'return', icon: 'truck-fast', tone: 'cyan' },
  { disposition: 'rework', icon: 'hammer-wrench', tone: 'violet' },
  { disposition: 'scrap', icon: 'delete', tone: 'red' },
  { disposition: 'use_as_is', icon: 'check-circle', tone: 'green' },
] as const;

type Decision = (typeof CHOICES)[number]['disposition'];

interface DispositionSheetProps {
  nonConformance: NonConformance;
  onClose: () => void;
}

/** Offers the allowed dispositions, then confirms the chosen one. */
export function DispositionSheet({ nonConformance, onClose }: DispositionSheetProps) {
  const { t } = useTranslation();
  const [decision, setDecision] = useState<Decision>();
  if (decision) return <DecisionSheet nonConformance={nonConformance} decision={decision} onClose={onClose} />;
  return (
    <Sheet title={t('quality.nonConformances.decide')} onClose={onClose}>
      <RowGroup>
        {CHOICES.filter(({ disposition }) => nonConformance.allowed_actions?.includes(disposition)).map(
          ({ disposition, icon, tone }) => (
            <ListRow
              key={disposition}
              icon={icon}
              tone={tone}
              title={t(`quality.nonConformances.decisions.${disposition}`)}
              subtitle={t(`quality.nonConformances.consequences.${disposition}`)}
              onPress={() => setDecision(disposition)}
            />
          ),
        )}
      </RowGroup>
    </Sheet>
  );
}

const schema = z.object({ note: optionalText, assignee: optionalReference, due: z.string() });

function sendDecision(
  id: string,
  decision: Decision,
  values: z.output<typeof schema>,
  options: CommandOptions,
): Promise<{ data: unknown }> {
  const { note, assignee, due } = values;
  const request = { path: { id }, body: { note }, ...options };
  switch (decision) {
    case 'return':
      return createSupplierReturn({ body: { non_conformance_id: id, note }, ...options });
    case 'rework':
      return reworkNonConformance({ ...request, body: { note, assignee_id: assignee?.id, due } });
    case 'scrap':
      return scrapNonConformance(request);
    case 'use_as_is':
      return acceptNonConformance(request);
  }
}

function DecisionSheet({ nonConformance, decision, onClose }: DispositionSheetProps & { decision: Decision }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '', assignee: null, due: getToday() } });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    (values, options) => sendDecision(nonConformance.id, decision, values, options),
    onClose,
  );
  const label = t(`quality.nonConformances.decisions.${decision}`);
  return (
    <Sheet title={label} onClose={onClose}>
      <Text color="textSecondary">{t(`quality.nonConformances.consequences.${decision}`)}</Text>
      <RowGroup>
        {nonConformance.held_lots?.map((held) => (
          <ListRow
            key={`${held.item_id} ${held.lot} ${held.site_id}`}
            title={held.item_name}
            subtitle={joinParts(
              t('stock.lotCode', { lot: held.lot }),
              decision === 'return' ? nonConformance.supplier_name : held.site_name,
            )}
            value={formatQty(held.qty, held.unit)}
          />
        ))}
      </RowGroup>
      {decision === 'rework' && (
        <Row align="flex-start">
          <FormReferenceField
            isOptional
            flex={3}
            control={control}
            name="assignee"
            label={t('quality.nonConformances.assignee')}
            placeholder={t('quality.nonConformances.me')}
            renderPicker={(controls) => <ColleaguePicker {...controls} />}
          />
          <FormDateField flex={2} control={control} name="due" label={t('quality.nonConformances.due')} />
        </Row>
      )}
      <FormTextField control={control} name="note" label={t('quality.nonConformances.note')} />
      <FormError form={form} />
      <Button
        variant={decision === 'scrap' ? 'danger' : 'primary'}
        label={label}
        isPending={isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
