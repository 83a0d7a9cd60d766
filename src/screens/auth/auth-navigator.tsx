import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OnboardingScreen } from './onboarding-screen';
import { SignInScreen } from './sign-in-screen';

export type AuthRoutes = { SignIn: undefined; Onboarding: undefined };

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    </Stack.Navigator>
  );
}
