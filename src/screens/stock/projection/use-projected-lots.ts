import { t } from 'i18next';
import { useState } from 'react';

import { useUnsyncedPostings } from '@/hooks/use-posting';
import { useSite } from '@/hooks/use-session';
import type { MeSite } from '@/services/generated';
import { getCachedStock, listCachedCodes } from '@/services/scan-codes';
import { type AllStockLots, type LotFilter, matchesLotFilter, useAllStockLots } from '@/services/stock';
import { getServerTime } from '@/stores/connection';
import { useQueueStore } from '@/stores/queue';

import { type CreateRow, projectLots } from './project-lots';
import { listStockChanges } from './stock-changes';

interface ProjectionOptions {
  isEnabled?: boolean;
  /** The posting that the form corrects. Only the postings before it apply. */
  queuedEventId?: string;
}

/** Returns stock with this phone's unsynced postings applied, except the one that the calling form makes. */
export function useProjectedLots(filter: LotFilter, { isEnabled, queuedEventId }: ProjectionOptions): AllStockLots {
  const site = useSite();
  const stock = useAllStockLots(filter, isEnabled);
  const [openedAtMs] = useState(getServerTime);
  const fixedAt = useQueueStore(({ postings }) => postings.find(({ id }) => id === queuedEventId)?.occurredAt);
  const cutoffMs = fixedAt ? Date.parse(fixedAt) : openedAtMs;
  const changes = useUnsyncedPostings(stock.updatedAt)
    .filter(({ occurredAt }) => Date.parse(occurredAt) < cutoffMs)
    .flatMap((posting) => listStockChanges(posting, site.default_location_id));
  if (!stock.rows || changes.length === 0) return stock;

  // Stock outside the filter decides which lots a posting without a lot takes.
  const itemIds = new Set(changes.map((change) => change.item_id));
  const otherRows = getCachedStock(site.id)?.rows.filter(
    (row) => itemIds.has(row.item_id) && !matchesLotFilter(row, filter),
  );
  const rows = projectLots([...stock.rows, ...(otherRows ?? [])], changes, buildRowCreator(site));
  return { ...stock, rows: rows.filter((row) => matchesLotFilter(row, filter)) };
}

function buildRowCreator(site: MeSite): CreateRow {
  const codesById = new Map(listCachedCodes(site.id, ['item', 'location']).map((code) => [code.id, code]));
  return ({ item_id, location_id, lot }) => {
    const item = codesById.get(item_id);
    return {
      item_id,
      sku: item?.code ?? '',
      item_name: item?.name ?? t('items.one'),
      unit: item?.unit ?? '',
      has_integer_qty: item?.has_integer_qty ?? false,
      site_id: site.id,
      site_name: site.name,
      location_id,
      location_code: codesById.get(location_id)?.code ?? t('stock.locations.one'),
      lot,
      received_at: new Date(getServerTime()).toISOString(),
    };
  };
}
