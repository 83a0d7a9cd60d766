import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconName, ListRow, RowGroup, Sheet } from './ui';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** The top bar's "more" button. It skips false entries, and draws nothing without actions. */
export function ActionMenu({ actions }: { actions: (MenuAction | false | undefined)[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = compact(actions);
  if (availableActions.length === 0) return null;
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('common.actions')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {availableActions.map(({ label, icon, isDestructive, onPress }) => (
              <ListRow
                key={label}
                title={label}
                icon={icon}
                tone={isDestructive ? 'red' : 'blue'}
                hasChevron={false}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
