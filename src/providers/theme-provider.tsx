import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { fontFamilies } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

const paperFonts = configureFonts({ config: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' } });

/** Applies the theme to the status bar and to Paper's components. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { isDark, colors } = useTheme();
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const paperColors = {
    ...base.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    surface: colors.card,
    backdrop: colors.scrim,
  };
  return (
    <PaperProvider theme={{ ...base, fonts: paperFonts, colors: paperColors }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
