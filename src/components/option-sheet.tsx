import type { ReactNode } from 'react';

import { Icon, ListRow, type Option, RowGroup, Sheet } from './ui';

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A sheet for choosing among a few options. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={option.value === value ? 'blue' : 'slate'}
            trailing={option.value === value && <Icon name="check-circle" size={24} color="primary" />}
            hasChevron={false}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
      {children}
    </Sheet>
  );
}
