import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { FieldFrame, type FieldProps, fieldStyles, getFieldSurface } from './field-frame';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'style'> {
  onChange: (text: string) => void;
  /** A unit or a percent sign. */
  suffix?: string;
  /** A button inside the field. */
  accessory?: ReactNode;
  isRightAligned?: boolean;
  ref?: Ref<{ focus: () => void }>;
}

export function TextField({
  label,
  error,
  isInvalid,
  hint,
  flex,
  onChange,
  suffix,
  accessory,
  isRightAligned,
  ref,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focus = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));
  const hasError = Boolean(error ?? isInvalid);
  const align = isRightAligned ? 'right' : undefined;
  const labelColor = isFocused ? 'primary' : 'textSecondary';

  return (
    <FieldFrame error={error} hint={hint} flex={flex}>
      <View style={[fieldStyles.box, getFieldSurface(theme, hasError, isFocused)]}>
        <Pressable accessible={false} tabIndex={-1} onPress={focus} style={fieldStyles.content}>
          <Text aria-hidden variant="label" color={hasError ? 'danger' : labelColor} align={align} numberOfLines={2}>
            {label}
          </Text>
          <View style={styles.inputRow}>
            <TextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={error ?? hint ?? suffix}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              maxLength={inputProps.multiline ? 5000 : 200}
              placeholderTextColor={theme.colors.textSecondary}
              keyboardAppearance={theme.isDark ? 'dark' : 'light'}
              {...inputProps}
              onChangeText={onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={(event) => {
                setIsFocused(false);
                inputProps.onBlur?.(event);
              }}
              style={[
                fieldStyles.input,
                styles.input,
                inputProps.multiline && styles.multiline,
                !inputProps.value && styles.placeholder,
                { color: theme.colors.text, textAlign: align },
              ]}
            />
            {suffix ? (
              <Text variant="meta" color="textSecondary" isNumeric>
                {suffix}
              </Text>
            ) : null}
          </View>
        </Pressable>
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flex: 1 },
  placeholder: { fontFamily: fontFamilies.regular },
  multiline: { minHeight: 64, textAlignVertical: 'top' },
});
