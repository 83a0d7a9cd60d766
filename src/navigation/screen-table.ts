import type { ComponentType } from 'react';

export interface ScreenEntry {
  /** Called on the first visit, so Metro's inline requires load the screen only then. */
  getComponent: () => ComponentType;
  /** Tab roots and lists keep the tab bar. Details, editors and postings cover it. */
  hasTabBar?: boolean;
}

export type ScreenTable<DomainRoutes> = Record<keyof DomainRoutes, ScreenEntry>;
