import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './button';
import { FieldFrame, type FieldProps, fieldStyles, getFieldSurface } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  /** The chosen value's text. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
  disabled?: boolean;
}

/** A field that opens a sheet. */
export function SelectField({
  label,
  error,
  isInvalid,
  hint,
  flex,
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  disabled,
}: SelectFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const hasError = Boolean(error ?? isInvalid);
  const isClearable = Boolean(text && onClear && !disabled);
  return (
    <FieldFrame error={error} hint={hint} flex={flex}>
      <View style={[fieldStyles.box, getFieldSurface(theme, hasError)]}>
        <Touchable
          aria-label={text ? `${label}: ${text}` : label}
          accessibilityHint={error ?? hint}
          disabled={disabled}
          onPress={onPress}
          style={styles.opener}
        >
          <View style={[fieldStyles.content, styles.content]}>
            <Text variant="label" color={hasError ? 'danger' : 'textSecondary'} numberOfLines={2}>
              {label}
            </Text>
            <Text weight={text ? 'semibold' : 'regular'} color={text ? 'text' : 'textSecondary'} numberOfLines={2}>
              {text || (placeholder ?? t('common.choose'))}
            </Text>
          </View>
          {!isClearable && (disabled ? <Icon name="lock-outline" size={16} /> : <Icon name={icon} color="primary" />)}
        </Touchable>
        {isClearable && onClear && (
          <IconButton icon="close" color="textSecondary" label={t('common.clearField', { label })} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A locked value stays readable, so the field is not dimmed.
  opener: { opacity: 1, flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  content: { paddingRight: spacing.xs },
});
