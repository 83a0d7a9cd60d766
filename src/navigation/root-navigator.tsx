import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';

import { OverlayHost } from '@/components/overlay-host';
import type { Theme } from '@/constants/colors';
import { fontFamilies } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { ProfileRefresher } from '@/providers/profile-refresher';
import { SessionEffects } from '@/providers/session-effects';
import { AuthNavigator } from '@/screens/auth/auth-navigator';
import { NoAccessScreen } from '@/screens/auth/no-access-screen';
import { SitePickerScreen } from '@/screens/auth/site-picker-screen';
import { selectSite, useSessionStore } from '@/stores/session';

import { linking } from './linking';
import { SignedInNavigator } from './signed-in-navigator';

type Stage = 'signedOut' | 'noAccess' | 'choosingSite' | 'working';

function useStage(): Stage {
  return useSessionStore((state) => {
    if (!state.isSignedIn || !state.me) return 'signedOut';
    if (!state.me.role_name || state.me.sites.length === 0) return 'noAccess';
    return selectSite(state) ? 'working' : 'choosingSite';
  });
}

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const theme = useTheme();
  const stage = useStage();
  const isWorking = stage === 'working';
  return (
    <NavigationContainer
      key={stage}
      theme={buildNavigationTheme(theme)}
      linking={isWorking ? linking : undefined}
      initialState={isWorking ? initialState : undefined}
      documentTitle={{ enabled: false }}
    >
      {/* Sheets render in this host, so that they can navigate. */}
      <OverlayHost>
        {stage === 'signedOut' ? <AuthNavigator /> : <ProfileRefresher />}
        {stage === 'noAccess' && <NoAccessScreen />}
        {stage === 'choosingSite' && <SitePickerScreen />}
        {isWorking && <SignedInNavigator />}
        {isWorking && <SessionEffects />}
      </OverlayHost>
    </NavigationContainer>
  );
}

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const base = isDark ? DarkTheme : DefaultTheme;
  const getFont = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.outline,
    },
    fonts: {
      regular: getFont(fontFamilies.regular),
      medium: getFont(fontFamilies.medium),
      bold: getFont(fontFamilies.semibold),
      heavy: getFont(fontFamilies.bold),
    },
  };
}
