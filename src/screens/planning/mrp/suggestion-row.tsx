import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox, Column, Divider, ListRow, Pill, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatMoney, formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { MrpSuggestion } from '@/services/generated';

import { describeTiming, isOverdue } from './suggestions';

interface SuggestionRowProps {
  suggestion: MrpSuggestion;
  /** The adjacent rows that form one card with this one. */
  group: MrpSuggestion[];
  selectedIds: ReadonlySet<string>;
  onSelect: (suggestions: MrpSuggestion[], isSelected: boolean) => void;
}

const isSelectable = ({ allowed_actions }: MrpSuggestion) => allowed_actions.includes('accept');

/** One slice of a group's card, so that a group of any size is virtualised. The first draws the heading. */
export function SuggestionRow(props: SuggestionRowProps) {
  const { suggestion, group, selectedIds, onSelect } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isFirst = group[0] === suggestion;
  const isLast = group.at(-1) === suggestion;
  const isSelected = isSelectable(suggestion) && selectedIds.has(suggestion.id);
  const surface = { backgroundColor: colors.card, borderColor: colors.outline };

  return (
    <View style={[styles.slice, surface, isFirst && styles.first, isLast ? styles.last : styles.joined]}>
      {isFirst && <GroupHeading {...props} />}
      <Divider />
      <Row gap="none" style={isSelected && { backgroundColor: colors.primaryContainer }}>
        {isSelectable(suggestion) && (
          <View style={styles.checkbox}>
            <Checkbox
              label={t('planning.mrp.select', { name: suggestion.item_name })}
              value={isSelected}
              onChange={(value) => onSelect([suggestion], value)}
            />
          </View>
        )}
        <Column flex={1}>
          <ListRow
            title={suggestion.item_name}
            subtitle={
              isOverdue(suggestion) ? (
                <Text variant="meta" weight="semibold" tone="red">
                  {describeTiming(suggestion)}
                </Text>
              ) : (
                (suggestion.order?.label ?? describeTiming(suggestion))
              )
            }
            value={formatQty(suggestion.qty, suggestion.unit)}
            valueCaption={suggestion.total_cost && formatMoney(suggestion.total_cost)}
            onPress={() => navigation.navigate('MrpSuggestion', { id: suggestion.id })}
          />
        </Column>
      </Row>
    </View>
  );
}

function GroupHeading({ suggestion, group, selectedIds, onSelect }: SuggestionRowProps) {
  const { t } = useTranslation();
  const isBuy = suggestion.action === 'buy';
  const name = isBuy ? (suggestion.supplier_name ?? t('planning.mrp.noSupplier')) : t('planning.mrp.madeInHouse');
  const selectedCount = group.filter(({ id }) => selectedIds.has(id)).length;
  return (
    <Row gap="none" style={styles.heading}>
      {isSelectable(suggestion) && (
        <View style={styles.checkbox}>
          <Checkbox
            label={t('planning.mrp.select', { name })}
            value={selectedCount === group.length || (selectedCount > 0 && 'mixed')}
            onChange={(value) => onSelect(group, value)}
          />
        </View>
      )}
      <Text role="heading" variant="meta" weight="bold" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <View>
        <Pill
          tone={isBuy ? 'cyan' : 'violet'}
          icon={isBuy ? 'cart' : 'hammer-wrench'}
          label={t(`planning.actions.${suggestion.action}`)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  slice: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // Cancels the gap that RecordList puts under each row.
  joined: { marginBottom: -spacing.sm },
  checkbox: { marginLeft: 2, marginRight: -14, zIndex: 1 },
  heading: { minHeight: 48, paddingRight: spacing.md },
  name: { flex: 1, paddingLeft: 14, paddingRight: spacing.sm },
});
