import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { FormError, FormTextField, useSubmit } from '@/components/form';
import { Button, Column, ListRow, Notice, RowGroup, Section, Sheet } from '@/components/ui';
import { formatQty } from '@/lib/format';
import { requiredText } from '@/lib/schemas';
import { useAppNavigation } from '@/navigation/hooks';
import { createRecall, type LotTrace } from '@/services/generated';

import { AffectedShipments } from './affected-shipments';
import { describeHeld, describeShipped } from './descriptions';

export function RecallFooter({ trace }: { trace: LotTrace }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { open_recall: recall } = trace;
  if (recall) {
    return (
      <>
        <Notice
          tone="red"
          icon="hand-back-right"
          message={joinLines(t('quality.recall.isHeld'), describeShipped(trace.recall_scope))}
        />
        <Button
          variant="outlined"
          label={t('quality.openRecord', { number: recall.label })}
          onPress={() => navigation.push('NonConformance', { id: recall.id })}
        />
      </>
    );
  }
  return (
    <>
      <Notice message={joinLines(describeHeld(trace.recall_scope), describeShipped(trace.recall_scope))} />
      <Button
        variant="danger"
        icon="hand-back-right"
        label={t('quality.recall.start')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <RecallSheet trace={trace} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const joinLines = (...lines: (string | undefined)[]): string => compact(lines).join('\n');

const schema = z.object({ reason: requiredText });

function RecallSheet({ trace, onClose }: { trace: LotTrace; onClose: () => void }) {
  const { t } = useTranslation();
  const { lots, shipments, open_work_orders: workOrders } = trace.recall_scope;
  const stockedLots = lots.filter((lot) => Big(lot.on_hand_qty).gt(0));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });
  const { submit, isPending } = useSubmit(
    form,
    ({ reason }, options) => createRecall({ body: { item_id: trace.item_id, lot: trace.lot, reason }, ...options }),
    onClose,
  );
  return (
    <Sheet isTall title={t('quality.recall.title', { lot: trace.lot })} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column>
          {workOrders.length > 0 && (
            <Notice
              message={t('quality.recall.laterOutput', { numbers: workOrders.map(({ label }) => label).join(', ') })}
            />
          )}
          {stockedLots.length === 0 && <Notice tone="blue" message={t('quality.recall.holdsNothing')} />}

          {stockedLots.length > 0 && (
            <Section title={t('quality.recall.goesToQuarantine')}>
              <RowGroup>
                {stockedLots.map((lot) => (
                  <ListRow
                    key={`${lot.item_id} ${lot.lot}`}
                    icon="hand-back-right"
                    tone="red"
                    title={lot.item_name}
                    subtitle={t('stock.lotCode', { lot: lot.lot })}
                    value={formatQty(lot.on_hand_qty, lot.unit)}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
          <AffectedShipments shipments={shipments} />
        </Column>
      </ScrollView>
      <FormTextField control={form.control} name="reason" label={t('common.reason')} hint={t('quality.recall.hint')} />
      <FormError form={form} />
      <Button
        variant="danger"
        icon="hand-back-right"
        label={t('quality.recall.confirm')}
        isPending={isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
