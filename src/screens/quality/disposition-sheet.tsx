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
  finding: NonConformance;
  onClose: () => void;
}

/** Offers the allowed dispositions, then confirms the chosen one. */
export function DispositionSheet({ finding, onClose }: DispositionSheetProps) {
  const { t } = useTranslation();
  const [decision, setDecision] = useState<Decision>();
  if (decision) return <DecisionSheet finding={finding} decision={decision} onClose={onClose} />;
  return (
    <Sheet title={t('quality.findings.decide')} onClose={onClose}>
      <RowGroup>
        {CHOICES.filter(({ disposition }) => finding.allowed_actions?.includes(disposition)).map(
          ({ disposition, icon, tone }) => (
            <ListRow
              key={disposition}
              icon={icon}
              tone={tone}
              title={t(`quality.findings.decisions.${disposition}`)}
              subtitle={t(`quality.findings.consequences.${disposition}`)}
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

function DecisionSheet({ finding, decision, onClose }: DispositionSheetProps & { decision: Decision }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '', assignee: null, due: getToday() } });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    (values, options) => sendDecision(finding.id, decision, values, options),
    onClose,
  );
  const label = t(`quality.findings.decisions.${decision}`);
  return (
    <Sheet title={label} onClose={onClose}>
      <Text color="textSecondary">{t(`quality.findings.consequences.${decision}`)}</Text>
      <RowGroup>
        {finding.held_lots?.map((held) => (
          <ListRow
            key={`${held.item_id} ${held.lot} ${held.site_id}`}
            title={held.item_name}
            subtitle={joinParts(
              t('quality.lotCode', { lot: held.lot }),
              decision === 'return' ? finding.supplier_name : held.site_name,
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
            label={t('quality.findings.assignee')}
            placeholder={t('quality.findings.me')}
            renderPicker={(controls) => <ColleaguePicker {...controls} />}
          />
          <FormDateField flex={2} control={control} name="due" label={t('quality.findings.due')} />
        </Row>
      )}
      <FormTextField control={control} name="note" label={t('quality.findings.note')} />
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
