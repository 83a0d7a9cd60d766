import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import kebabCase from 'lodash/kebabCase';

import { screens } from './routes';
import { getTabName, isTabRoot, TAB_ROOTS, type TabRoot } from './tabs';

const listPaths = (names: string[]) => Object.fromEntries(names.map((name) => [name, kebabCase(name)]));

const listNames = screens.filter(([name, { hasTabBar }]) => hasTabBar && !isTabRoot(name)).map(([name]) => name);
const coveringNames = screens.filter(([, { hasTabBar }]) => !hasTabBar).map(([name]) => name);

const describeTab = (root: TabRoot) => ({
  initialRouteName: root,
  screens: listPaths(root === 'Work' ? [root, ...listNames] : [root]),
});

/** Every route is a link: SalesOrder with an id is taktline://sales-order?id=…. Lists open in the Work tab. */
export const linking: LinkingOptions<{
  Tabs: NavigatorScreenParams<Record<string, NavigatorScreenParams<ParamListBase>>>;
}> = {
  prefixes: ['taktline://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TAB_ROOTS.map((root) => [getTabName(root), describeTab(root)])) },
      ...listPaths(coveringNames),
    },
  },
};
