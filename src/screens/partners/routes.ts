import type { ScreenTable } from '@/navigation/screen-table';

export type PartnersRoutes = {
  Partners: { kind?: 'customer' | 'supplier' } | undefined;
  Partner: { id: string };
  PartnerEditor: { id?: string; kind?: 'customer' | 'supplier' } | undefined;
};

export const partnersScreens: ScreenTable<PartnersRoutes> = {};
