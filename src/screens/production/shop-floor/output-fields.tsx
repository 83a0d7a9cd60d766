import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormReferenceField, FormSwitch, FormTextField } from '@/components/form';
import { LocationPicker } from '@/components/location-picker';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/metrics';
import { joinParts } from '@/lib/format';

import type { BookingOutput, BookingValues } from './booking-form';

interface OutputFieldsProps {
  control: Control<BookingValues, unknown, BookingOutput>;
  /** The work order's number, which is the lot of output without one. */
  defaultLot: string;
}

/** Where the last operation's good quantity goes. It is collapsed, because the defaults usually apply. */
export function OutputFields({ control, defaultLot }: OutputFieldsProps) {
  const { t } = useTranslation();
  const [lot, location, isInspected] = useWatch({ control, name: ['lot', 'location', 'request_inspection'] });
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = joinParts(
    t('stock.lotCode', { lot: lot?.trim() || defaultLot }),
    location?.name,
    isInspected && t('production.shopFloor.requestInspection'),
  );
  return (
    <Column gap="xs">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <Column gap="none" flex={1}>
          <Text variant="title">{t('production.shopFloor.outputOptions')}</Text>
          <Text variant="meta" color="textSecondary">
            {summary}
          </Text>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={28} color="primary" />
      </Touchable>
      {isExpanded && (
        <>
          <Row align="flex-start">
            <FormTextField
              flex={1}
              control={control}
              name="lot"
              label={t('stock.lot')}
              placeholder={defaultLot}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormReferenceField
              flex={1}
              control={control}
              name="location"
              label={t('stock.locations.one')}
              placeholder={t('stock.locations.default')}
              renderPicker={(controls) => <LocationPicker {...controls} />}
            />
          </Row>
          <FormSwitch
            isLarge
            control={control}
            name="request_inspection"
            label={t('production.shopFloor.requestInspection')}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.shopFloorTouch,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
