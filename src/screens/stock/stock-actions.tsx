import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useAppNavigation } from '@/navigation/hooks';

import type { MoveScope } from './move-rows';

/** The Count and Move buttons of an item, a lot or a location. */
export function StockActions({ scope, canMove }: { scope: MoveScope; canMove: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row align="stretch">
      <Button
        flex={1}
        variant={canMove ? 'outlined' : 'primary'}
        icon={RECORD_ICONS.stock_count}
        label={t('stock.count.action')}
        onPress={() => navigation.push('StockCount', { itemId: scope.itemId, locationId: scope.locationId })}
      />
      {canMove && (
        <Button
          flex={1}
          icon={RECORD_ICONS.stock_transfer}
          label={t('stock.move.action')}
          onPress={() => navigation.push('StockMove', scope)}
        />
      )}
    </Row>
  );
}
