import { useCan } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import type { MrpSourceType, Permission, RecordType } from '@/services/generated';

type LinkType = RecordType | MrpSourceType;

const READ_PERMISSIONS: Partial<Record<LinkType, Permission>> = {
  item: 'item.read',
  partner: 'partner.read',
  purchase_order: 'po.read',
  sales_order: 'so.read',
  work_order: 'wo.read',
};

/** Returns a function that gives the onPress of a record or a suggestion, or undefined if the user may not open it. */
export function useSourceLink(): (type: LinkType, id: string | undefined) => (() => void) | undefined {
  const navigation = useAppNavigation();
  const can = useCan();
  return (type, id) => {
    if (!id) return undefined;
    if (type === 'suggestion') return () => navigation.push('MrpSuggestion', { id });
    const permission = READ_PERMISSIONS[type];
    return permission && can(permission) ? linkToRecord(navigation, type, id) : undefined;
  };
}
