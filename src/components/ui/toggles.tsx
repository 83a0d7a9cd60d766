import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/metrics';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Switch } from './switch';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  value: boolean | 'mixed';
  onChange: (value: boolean) => void;
}

/** A checkbox whose label is only announced. */
export function Checkbox({ label, value, onChange }: CheckboxProps) {
  const checkedIcon = value === 'mixed' ? 'minus-box' : 'checkbox-marked';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(value !== true)}
      style={styles.checkbox}
    >
      <Icon
        name={value ? checkedIcon : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'primary' : 'controlOutline'}
      />
    </Touchable>
  );
}

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** The Shop Floor size. */
  isLarge?: boolean;
}

export function SwitchRow({ label, description, icon, value, onChange, disabled, isLarge }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.switchRow, isLarge && { minHeight: sizes.shopFloorTouch }]}
    >
      {icon && <Icon name={icon} />}
      <Column gap="none" flex={1}>
        <Text variant={isLarge ? 'title' : 'body'} weight="medium">
          {label}
        </Text>
        {description ? (
          <Text variant="meta" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <Switch isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  switchRow: {
    minHeight: sizes.touch,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
