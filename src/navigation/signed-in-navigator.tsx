import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { FocusedQueries } from './focused-queries';
import { screens } from './routes';
import { useStackOptions } from './stack-options';
import { TabBar } from './tab-bar';
import { getTabName, isTabRoot, TAB_ROOTS, type TabRoot } from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const wrapScreen = ({ children }: { children: ReactNode }) => <FocusedQueries>{children}</FocusedQueries>;

/**
 * A list is registered both in each tab and above the tabs. Navigation finds the nearest one, so a list
 * that opens from a tab keeps the tab bar, and one that opens from a detail returns to that detail.
 */
export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={wrapScreen}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {screens.map(
        ([name, { getComponent }]) =>
          !isTabRoot(name) && <Stack.Screen key={name} name={name} getComponent={getComponent} />,
      )}
    </Stack.Navigator>
  );
}

function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_ROOTS.map((root) => (
        <Tabs.Screen key={root} name={getTabName(root)}>
          {() => <TabStack root={root} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function TabStack({ root }: { root: TabRoot }) {
  const tabScreens = screens.filter(([name, { hasTabBar }]) => name === root || (hasTabBar && !isTabRoot(name)));
  return (
    <Stack.Navigator initialRouteName={root} screenOptions={useStackOptions()} screenLayout={wrapScreen}>
      {tabScreens.map(([name, { getComponent }]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
