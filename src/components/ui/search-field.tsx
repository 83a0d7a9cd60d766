import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, radii, sizes, spacing } from '@/constants/metrics';
import type { Search } from '@/hooks/use-search';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './button';
import { fieldStyles } from './field-frame';
import { Icon } from './icon';
import { Row } from './layout';

export function SearchField({
  search,
  placeholder,
  autoFocus,
}: {
  search: Search;
  placeholder: string;
  autoFocus?: boolean;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row flex={1} style={[styles.field, { backgroundColor: colors.input, borderColor: colors.outline }]}>
      <Icon name="magnify" size={22} color={search.text ? 'primary' : 'textSecondary'} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        returnKeyType="search"
        value={search.text}
        onChangeText={search.setText}
        style={[fieldStyles.input, styles.input, { color: colors.text }]}
      />
      {search.text !== '' && (
        <IconButton
          icon="close-circle"
          color="controlOutline"
          label={t('common.clearSearch')}
          onPress={() => search.setText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: sizes.touch + 2, borderRadius: radii.control, borderWidth: 1, paddingLeft: spacing.md },
  input: { flex: 1, alignSelf: 'stretch', fontFamily: fontFamilies.regular },
});
