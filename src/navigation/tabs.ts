import type { IconName } from '@/components/ui';

export const TAB_ICONS = {
  Home: 'home',
  Work: 'view-grid',
  Scan: 'barcode-scan',
  Tasks: 'clipboard-check',
  More: 'dots-horizontal-circle',
} as const satisfies Record<string, IconName>;

/** Each tab is named after its first screen. */
export type TabRoot = keyof typeof TAB_ICONS;

export const TAB_ROOTS = Object.keys(TAB_ICONS) as TabRoot[];

export const isTabRoot = (name: string): name is TabRoot => name in TAB_ICONS;

export const getTabName = (root: TabRoot) => `${root}Tab` as const;
