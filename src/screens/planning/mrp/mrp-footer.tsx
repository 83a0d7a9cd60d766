import type { BigSource } from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Footer } from '@/components/screen';
import { Button, Column, Row, Text } from '@/components/ui';
import { formatDateTime, formatMoney, formatNumber } from '@/lib/format';
import type { MrpAcceptance, MrpRun, MrpSuggestion, MrpSuggestionAction } from '@/services/generated';
import { askConfirmation } from '@/stores/overlays';

import { CreatedOrdersSheet } from './created-orders-sheet';
import { countOpenSuggestions, summarizeSelection } from './suggestions';
import { useAcceptance, useDismissal } from './use-acceptance';

interface MrpFooterProps {
  run: MrpRun;
  action: MrpSuggestionAction | undefined;
  /** False while the list hides some of the open suggestions that "Accept all" would accept. */
  offersAll: boolean;
  selection: MrpSuggestion[];
}

export function MrpFooter({ run, action, offersAll, selection }: MrpFooterProps) {
  const { t } = useTranslation();
  const [createdOrders, setCreatedOrders] = useState<MrpAcceptance>();
  const acceptance = useAcceptance(setCreatedOrders);
  const dismissal = useDismissal();
  const ids = selection.map(({ id }) => id);
  const { orders, cost } = summarizeSelection(selection);
  const openCount = countOpenSuggestions(run, action ?? 'all');

  const acceptAll = async () => {
    const isConfirmed = await askConfirmation({
      title: t('planning.accept.allTitle', { count: openCount }),
      message: t('planning.accept.allMessage'),
      confirmLabel: t('planning.accept.allConfirm'),
    });
    if (isConfirmed) acceptance.run({ runId: run.id, action });
  };

  return (
    <>
      {ids.length > 0 && (
        <Footer>
          <Total
            title={t('planning.accept.selected', { total: formatNumber(ids.length) })}
            caption={orders}
            cost={cost}
          />
          <Row align="stretch">
            <Button
              flex={1}
              variant="outlined"
              label={t('planning.accept.dismiss')}
              isPending={dismissal.isPending}
              onPress={() => dismissal.run(ids)}
            />
            <Button
              flex={1}
              icon="check"
              label={t('planning.accept.some', { total: formatNumber(ids.length) })}
              isPending={acceptance.isPending}
              onPress={() => acceptance.run({ ids })}
            />
          </Row>
        </Footer>
      )}
      {ids.length === 0 && offersAll && openCount > 0 && (
        <Footer>
          <Total
            title={t('planning.accept.open', { total: formatNumber(openCount) })}
            caption={t('planning.mrp.ranAt', { time: formatDateTime(run.created_at) })}
            cost={action === 'make' || run.open_buy_count === 0 ? undefined : run.open_buy_cost}
          />
          <Button
            icon="check-all"
            label={t('planning.accept.all', { total: formatNumber(openCount) })}
            isPending={acceptance.isPending}
            onPress={() => void acceptAll()}
          />
        </Footer>
      )}
      {acceptance.supplierPicker}
      {createdOrders && <CreatedOrdersSheet orders={createdOrders} onClose={() => setCreatedOrders(undefined)} />}
    </>
  );
}

function Total({ title, caption, cost }: { title: string; caption: string; cost: BigSource | undefined }) {
  return (
    <Row wrap justify="space-between">
      <Column gap="none" style={styles.caption}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" weight="regular" color="textSecondary">
          {caption}
        </Text>
      </Column>
      {cost !== undefined && (
        <Text variant="figure" isNumeric>
          {formatMoney(cost)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ caption: { flexGrow: 1, flexBasis: 110 } });
