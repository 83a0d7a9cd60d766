import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useStackOptions } from '@/navigation/stack-options';
import { usePendingLinkStore } from '@/services/sign-in-links';

import { ForgotPasswordScreen } from './forgot-password-screen';
import { LinkScreen } from './link-screen';
import { OnboardingScreen } from './onboarding-screen';
import { SignInScreen } from './sign-in-screen';

export type AuthRoutes = { SignIn: undefined; Onboarding: undefined; ForgotPassword: { email: string } };

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  const link = usePendingLinkStore((state) => state.link);
  const screenOptions = useStackOptions();
  if (link) return <LinkScreen key={link.code} link={link} />;
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}
