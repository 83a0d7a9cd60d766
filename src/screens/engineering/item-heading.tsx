import { type IconName, SummaryCard } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useItem } from '@/services/items';

/** Names the item that a list of BOMs is about. */
export function ItemHeading({ itemId, icon }: { itemId: string; icon: IconName }) {
  const navigation = useAppNavigation();
  const item = useItem(itemId).data;
  if (!item) return null;
  return (
    <SummaryCard
      icon={icon}
      overline={item.sku}
      title={item.name}
      onPress={() => navigation.push('Item', { id: itemId })}
    />
  );
}
