import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { configureFonts, PaperProvider } from 'react-native-paper';

import { fontFamilies } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

// Importing one of Paper's themes would bundle the whole library, so its components get their colours as props.
const paperTheme = { fonts: configureFonts({ config: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' } }) };

/** Applies the theme to the status bar, and the typeface to Paper's components. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { isDark } = useTheme();
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
