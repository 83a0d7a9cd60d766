import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RouteName, Routes } from './routes';

export type AppNavigation = NativeStackNavigationProp<Routes>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

export function useRouteParams<Name extends RouteName>(): Routes[Name] {
  return useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
}
