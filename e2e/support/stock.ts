import { listStockLots } from '@/services/generated';

import type { Account } from './api';
import { typeCode } from './camera';
import type { Phone } from './phone';

/** Enters a code in the scan bar of Count, Move or Dispatch. */
export const scanIntoForm = (phone: Phone, code: string) => typeCode(phone, code, 'Scan or type a code');

/** Returns the company's stock as sorted "location lot qty" lines. */
export async function describeStock({ client }: Account): Promise<string[]> {
  const rows = (await listStockLots({ client })).data.data;
  return rows.map((row) => `${row.location_code} ${row.lot} ${row.qty}`).sort();
}
