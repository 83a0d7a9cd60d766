import type { ScreenTable } from '@/navigation/screen-table';

export type QualityRoutes = {
  Inspections: undefined;
  Inspection: { id: string };
  InspectionTemplate: { itemId: string };
  NonConformances: { status?: 'open' } | undefined;
  NonConformance: { id: string };
  LotTrace: { itemId: string; lot: string };
};

export const qualityScreens: ScreenTable<QualityRoutes> = {};
