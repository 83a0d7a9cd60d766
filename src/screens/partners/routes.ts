import type { ScreenTable } from '@/navigation/screen-table';

import { PartnerEditorScreen } from './partner-editor-screen';
import { PartnerScreen } from './partner-screen';
import { PartnersScreen } from './partners-screen';

export type PartnersRoutes = {
  Partners: { kind?: 'customer' | 'supplier' } | undefined;
  Partner: { id: string };
  PartnerEditor: { id?: string; kind?: 'customer' | 'supplier' } | undefined;
};

export const partnersScreens: ScreenTable<PartnersRoutes> = {
  Partners: { getComponent: () => PartnersScreen, hasTabBar: true },
  Partner: { getComponent: () => PartnerScreen },
  PartnerEditor: { getComponent: () => PartnerEditorScreen },
};
