import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/constants/colors';
import { useSettingsStore } from '@/stores/settings';

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = useSettingsStore((state) => state.themePreference);
  return (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;
}
