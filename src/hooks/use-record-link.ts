import { useAppNavigation } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import type { Permission, RecordType } from '@/services/generated';

import { useCan } from './use-session';

/** Returns the onPress that opens a record, or undefined if the user lacks the permission to read it. */
export function useRecordLink(permission: Permission, type: RecordType): (id: string) => (() => void) | undefined {
  const navigation = useAppNavigation();
  const canRead = useCan()(permission);
  return (id) => (canRead ? linkToRecord(navigation, type, id) : undefined);
}
