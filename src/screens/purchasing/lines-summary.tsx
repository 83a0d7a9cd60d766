import { Text } from '@/components/ui';
import { formatQty, joinParts } from '@/lib/format';

/** One line that says what an order or a receipt holds. */
export function LinesSummary({ lines }: { lines: { qty: string; item_name: string }[] }) {
  return (
    <Text variant="meta" color="textSecondary" numberOfLines={1}>
      {joinParts(...lines.map((line) => `${formatQty(line.qty)} × ${line.item_name}`))}
    </Text>
  );
}
