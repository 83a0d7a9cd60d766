import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { FormError } from '@/components/form';
import { Button, Column, Notice, Row, Sheet, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { usePosting } from '@/hooks/use-posting';
import { formatQty } from '@/lib/format';
import { describeError, describeProblem } from '@/services/problem';
import type { Posting } from '@/stores/queue';

import { askShortFinish } from './ask-short-finish';
import { buildBookingDraft } from './booking-draft';
import {
  balanceGoodQty,
  type BookingOutput,
  type BookingTarget,
  buildBookingValues,
  createBookingSchema,
  parseQty,
} from './booking-form';
import { LargeStepper } from './large-stepper';
import { OutputFields } from './output-fields';
import { getToDoQty, isLastOperation } from './quantities';
import { ScrapReasonField } from './scrap-reason-field';

/** On a shorter screen the fields scroll above the button, so that it stays in reach. */
const MIN_FITTING_HEIGHT = 780;

interface BookingSheetProps extends BookingTarget {
  /** The refused booking that this one corrects. */
  refused?: Posting<'operation_log'>;
  onClose: () => void;
}

/** Takes the quantities of a pause or a completion. */
export function BookingSheet(props: BookingSheetProps) {
  const { t } = useTranslation();
  // The keyboard can resize the window, and a change of layout would remount the form.
  const [isScrolled] = useState(useWindowDimensions().height < MIN_FITTING_HEIGHT);
  return (
    <Sheet
      isLarge
      isTall={isScrolled}
      title={t(`production.shopFloor.eventTitles.${props.event}`, { seq: props.operation.seq })}
      onClose={props.onClose}
    >
      <BookingFields {...props} isScrolled={isScrolled} />
    </Sheet>
  );
}

function BookingFields({ refused, isScrolled, onClose, ...target }: BookingSheetProps & { isScrolled: boolean }) {
  const { t } = useTranslation();
  const { order, operation, event } = target;
  const form = useForm({
    resolver: zodResolver(createBookingSchema(target)),
    defaultValues: buildBookingValues(target, refused?.payload),
  });
  const good = useController({ control: form.control, name: 'good_qty' });
  const scrap = useController({ control: form.control, name: 'scrap_qty' });
  const posting = usePosting({
    queuedEventId: refused?.id,
    onDone: onClose,
    onError: (error) => form.setError('root', { message: describeError(error) }),
  });
  const [goodQty, scrapQty] = [parseQty(good.field.value), parseQty(scrap.field.value)];
  const [totalGoodQty, totalScrapQty] = [goodQty.plus(operation.good_qty), scrapQty.plus(operation.scrap_qty)];
  const addedQty = goodQty.plus(scrapQty);

  const changeScrapQty = (value: string) => {
    if (event === 'complete')
      good.field.onChange(balanceGoodQty(form.getValues(), value, getToDoQty(order, operation)));
    scrap.field.onChange(value);
  };

  const submitBooking = async (values: BookingOutput) => {
    const answer = await askShortFinish(target, parseQty(values.good_qty), parseQty(values.scrap_qty));
    if (answer === 'cancel') return;
    const booking = { ...values, event, return_unused_material: answer === 'finish_and_return' };
    posting.run(buildBookingDraft(order, operation, booking));
  };

  const fields = (
    <Column gap="md">
      {refused?.refusal && <Notice message={describeProblem(refused.refusal)} />}
      <Column>
        <LargeStepper
          tone="green"
          label={t('production.order.good')}
          value={good.field.value}
          error={good.fieldState.error?.message}
          onChange={good.field.onChange}
        />
        <LargeStepper
          tone="red"
          label={t('production.order.scrap')}
          value={scrap.field.value}
          error={scrap.fieldState.error?.message}
          onChange={changeScrapQty}
        />
      </Column>
      {scrapQty.gt(0) && <ScrapReasonField control={form.control} reasons={order.scrap_reasons} />}
      {isLastOperation(order, operation) && goodQty.gt(0) && (
        <OutputFields control={form.control} defaultLot={order.number} />
      )}
    </Column>
  );

  return (
    <Column gap="md" flex={isScrolled ? 1 : undefined}>
      {isScrolled ? <ScrollView keyboardShouldPersistTaps="handled">{fields}</ScrollView> : fields}
      <Row wrap justify="space-between" gap="xs" style={styles.total}>
        <Text color="textSecondary">{t('production.shopFloor.operationTotal')}</Text>
        <Text weight="semibold">
          {t('production.shopFloor.total', {
            good: formatQty(totalGoodQty),
            scrap: formatQty(totalScrapQty),
            total: formatQty(totalGoodQty.plus(totalScrapQty)),
          })}
        </Text>
      </Row>
      <FormError form={form} />
      <Button
        isLarge
        icon={event === 'pause' ? 'pause' : 'check-bold'}
        label={
          addedQty.gt(0)
            ? t(`production.shopFloor.bookLabels.${event}`, { qty: formatQty(addedQty) })
            : t(`production.shopFloor.plainLabels.${event}`)
        }
        isPending={posting.isPending}
        onPress={() => void form.handleSubmit(submitBooking)()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: spacing.xs },
});
