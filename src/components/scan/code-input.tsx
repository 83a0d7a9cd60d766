import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Icon, Row, Touchable } from '@/components/ui';
import { fieldStyles } from '@/components/ui/field-frame';
import { darkTheme } from '@/constants/colors';
import { fontFamilies, radii, sizes, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

/** A keyboard-wedge scanner types a code and then Enter, so a field must keep its text as typed, and its focus. */
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  enterKeyHint: 'go',
  submitBehavior: 'submit',
} satisfies TextInputProps;

interface CodeInputProps {
  onSubmit: (code: string) => void;
  isBusy: boolean;
  /** The default is "Type a code". */
  label?: string;
  /** While true, the field takes the focus without the on-screen keyboard, ready for a wedge scanner. */
  isListening?: boolean;
  /** Over the camera's picture, the field is dark in both themes. */
  isOverCamera?: boolean;
}

/** A field for typed codes that is empty again after each one. */
export function CodeInput({ onSubmit, isBusy, label, isListening, isOverCamera }: CodeInputProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { colors, isDark } = isOverCamera ? darkTheme : theme;
  const [text, setText] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const inputRef = useRef<TextInput>(null);

  // The keyboard appears only when the field gains the focus, so a tap on a listening field must renew it.
  useEffect(() => {
    const input = inputRef.current;
    if (!isListening) return;
    input?.focus();
    return () => input?.blur();
  }, [isListening, isTyping]);

  const submitCode = (code: string) => {
    setText('');
    setIsTyping(false);
    onSubmit(code);
  };
  return (
    <Row gap="md" style={[styles.box, { backgroundColor: colors.input, borderColor: colors.outline }]}>
      <Icon name="keyboard" color={isOverCamera ? 'onHeader' : 'textSecondary'} />
      <TextInput
        {...CODE_INPUT_PROPS}
        aria-label={label ?? t('scan.typeCode')}
        placeholder={label ?? t('scan.typeCode')}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        ref={inputRef}
        showSoftInputOnFocus={!isListening || isTyping}
        onPressIn={() => setIsTyping(true)}
        value={text}
        onChangeText={setText}
        // A scanner can press Enter before the state holds its last characters.
        onSubmitEditing={(event) => submitCode(event.nativeEvent.text)}
        style={[fieldStyles.input, styles.input, { color: colors.text }]}
      />
      {isBusy && <ActivityIndicator color={colors.primary} style={styles.accessory} />}
      {!isBusy && text.trim() !== '' && (
        <Touchable aria-label={t('scan.lookUp')} onPress={() => submitCode(text)} style={styles.accessory}>
          <Icon name="arrow-right-circle" size={28} color={isOverCamera ? 'onHeader' : 'primary'} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.control, borderWidth: 1, paddingLeft: spacing.lg },
  input: { flex: 1, minHeight: sizes.control - 2, fontFamily: fontFamilies.medium },
  accessory: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
