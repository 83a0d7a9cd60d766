import type { ScreenTable } from '@/navigation/screen-table';

import { CreditNoteEditorScreen } from './credit-note-editor-screen';
import { CreditNoteScreen } from './credit-note-screen';
import { CreditNotesScreen } from './credit-notes-screen';
import { FinanceScreen } from './finance-screen';
import { InvoiceScreen } from './invoice-screen';
import { OrderMarginsScreen } from './order-margins-screen';
import { PaymentEditorScreen } from './payment-editor-screen';
import { PaymentScreen } from './payment-screen';
import { PaymentsScreen } from './payments-screen';
import { UninvoicedOrdersScreen } from './uninvoiced-orders-screen';

export type FinanceRoutes = {
  Finance: { customerId?: string } | undefined;
  UninvoicedOrders: undefined;
  OrderMargins: undefined;
  Invoice: { id: string };
  CreditNotes: undefined;
  CreditNote: { id: string };
  CreditNoteEditor: { invoiceId: string };
  Payments: { customerId?: string; status?: 'unallocated' } | undefined;
  Payment: { id: string };
  PaymentEditor: { invoiceId?: string; customerId?: string } | undefined;
};

export const financeScreens: ScreenTable<FinanceRoutes> = {
  Finance: { getComponent: () => FinanceScreen, hasTabBar: true },
  UninvoicedOrders: { getComponent: () => UninvoicedOrdersScreen, hasTabBar: true },
  OrderMargins: { getComponent: () => OrderMarginsScreen, hasTabBar: true },
  Invoice: { getComponent: () => InvoiceScreen },
  CreditNotes: { getComponent: () => CreditNotesScreen, hasTabBar: true },
  CreditNote: { getComponent: () => CreditNoteScreen },
  CreditNoteEditor: { getComponent: () => CreditNoteEditorScreen },
  Payments: { getComponent: () => PaymentsScreen, hasTabBar: true },
  Payment: { getComponent: () => PaymentScreen },
  PaymentEditor: { getComponent: () => PaymentEditorScreen },
};
