import type { ScreenTable } from '@/navigation/screen-table';

export type FinanceRoutes = {
  Finance: undefined;
  Invoice: { id: string };
  CreditNote: { id: string };
  Payment: { id: string };
};

export const financeScreens: ScreenTable<FinanceRoutes> = {};
