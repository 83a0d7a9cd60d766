import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Footer } from '@/components/screen';
import { Button, Row } from '@/components/ui';
import { usePosting } from '@/hooks/use-posting';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import type { WorkOrder, WorkOrderOperation } from '@/services/generated';

import { buildBookingDraft } from './booking-draft';
import type { BookingTarget } from './booking-form';

interface OperationFooterProps {
  order: WorkOrder;
  operation: WorkOrderOperation;
  next: WorkOrderOperation | undefined;
  onBook: (event: BookingTarget['event']) => void;
}

export function OperationFooter({ order, operation, next, onBook }: OperationFooterProps) {
  const { t } = useTranslation();
  const start = usePosting();
  const isRunning = operation.status === 'running';

  if (!order.allowed_actions.includes('book') || operation.status === 'done') {
    return <FinishedFooter order={order} next={next} />;
  }
  return (
    <Footer>
      <Row wrap gap="md">
        <View style={styles.action}>
          {isRunning ? (
            <Button
              isLarge
              tone="amber"
              icon="pause"
              label={t('production.shopFloor.pause')}
              onPress={() => onBook('pause')}
            />
          ) : (
            <Button
              isLarge
              icon="play"
              label={t(operation.status === 'paused' ? 'production.shopFloor.resume' : 'production.shopFloor.start')}
              isPending={start.isPending}
              onPress={() => start.run(buildBookingDraft(order, operation, { event: 'start' }))}
            />
          )}
        </View>
        <View style={styles.action}>
          <Button
            isLarge
            variant={isRunning ? 'primary' : 'tonal'}
            icon="check-bold"
            label={t('production.shopFloor.complete')}
            onPress={() => onBook('complete')}
          />
        </View>
      </Row>
    </Footer>
  );
}

function FinishedFooter({ order, next }: Pick<OperationFooterProps, 'order' | 'next'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useCan()('wo.complete')) return null;
  return (
    <Footer>
      {next && order.allowed_actions.includes('book') ? (
        <Button
          isLarge
          icon="skip-next"
          label={t('production.shopFloor.nextButton')}
          onPress={() => navigation.replace('Operation', { workOrderId: order.id, seq: String(next.seq) })}
        />
      ) : (
        <Button isLarge variant="tonal" label={t('production.shopFloor.allDone')} onPress={() => navigation.goBack()} />
      )}
    </Footer>
  );
}

// Each button is at least as wide as its label, so large text stacks the two.
const styles = StyleSheet.create({ action: { flexGrow: 1 } });
