import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import type { Permission } from '@/services/generated';

import { useCan } from './use-session';

const EDITOR_PERMISSIONS = {
  AssetEditor: 'maintenance.write',
  BomEditor: 'bom.write',
  ItemEditor: 'item.write',
  WorkCentreEditor: 'bom.write',
} as const satisfies Record<string, Permission>;

/**
 * Returns the button of an empty picker, which opens route above the form that is being filled in,
 * or false if the role may not create the record. Call it outside the sheet, whose portal has no navigator.
 */
export function useCreateButton(route: keyof typeof EDITOR_PERMISSIONS, label: string, onClose: () => void): ReactNode {
  const navigation = useAppNavigation();
  const canCreate = useCan()(EDITOR_PERMISSIONS[route]);
  const openEditor = () => {
    onClose();
    navigation.push(route);
  };
  return canCreate && <Button icon="plus" label={label} onPress={openEditor} />;
}
