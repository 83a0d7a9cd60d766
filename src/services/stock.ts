import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';
import { useIsOnline } from '@/stores/connection';

import { useAllRows } from './all-pages';
import {
  createLocation,
  listLocations,
  type ListLocationsData,
  type ListStockLotsData,
  type ListStockMovesData,
  type LocationInput,
  type StockLot,
  updateLocation,
} from './generated';
import {
  getLocationOptions,
  getStockCountOptions,
  getStockTransferOptions,
  listLocationsInfiniteOptions,
  listStockCountsOptions,
  listStockLotsInfiniteOptions,
  listStockMovesInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { type Page, usePagedQuery } from './paging';
import { isNetworkError } from './problem';
import { getCachedStock, listCachedCodes } from './scan-codes';
import type { CommandOptions } from './use-command';

const MAX_PAGE_SIZE = 200;
const RECENT_COUNT_LIMIT = 3;

export type LotFilter = NonNullable<ListStockLotsData['query']>;
export type MoveFilter = NonNullable<ListStockMovesData['query']>;

/** A location implies its site, which need not be the current one. */
function useSiteScope(locationId: string | undefined): { site_id?: string } {
  const site = useSite();
  return locationId ? {} : { site_id: site.id };
}

export function useStockLots(filter: LotFilter, isEnabled = true) {
  const query = { ...useSiteScope(filter.location_id), ...filter };
  return usePagedQuery({ ...listStockLotsInfiniteOptions({ query }), enabled: isEnabled });
}

export interface AllStockLots {
  /** Undefined until every page is there. */
  rows?: StockLot[];
  /** When the rows were fetched. */
  updatedAt: number;
  isLoading: boolean;
  /** True while newer rows are on their way, so a form should not take its defaults from these. */
  isOutdated: boolean;
}

/** Loads every page. While the server cannot be reached, the site's prefetched stock is used if it is newer. */
export function useAllStockLots(filter: LotFilter, isEnabled = true): AllStockLots {
  const site = useSite();
  const query = useStockLots({ ...filter, limit: MAX_PAGE_SIZE }, isEnabled);
  const { isError, isFetching, dataUpdatedAt } = query;
  const isUnreachable = !useIsOnline() || isNetworkError(query.error);
  const rows = useAllRows(query);
  const isOtherSite = rows?.some((row) => row.site_id !== site.id);
  const cached = isEnabled && isUnreachable && !isOtherSite ? getCachedStock(site.id) : undefined;
  if (cached && (!rows || cached.updatedAt > dataUpdatedAt)) {
    return {
      ...cached,
      rows: cached.rows.filter((row) => matchesLotFilter(row, filter)),
      isLoading: false,
      isOutdated: false,
    };
  }
  const isLoading = isEnabled && !rows && !isError;
  return { rows, updatedAt: dataUpdatedAt, isLoading, isOutdated: isLoading || (isFetching && !isUnreachable) };
}

export const matchesLotFilter = (
  row: StockLot,
  { item_id: itemId, location_id: locationId, lot }: LotFilter,
): boolean =>
  (!itemId || row.item_id === itemId) && (!locationId || row.location_id === locationId) && (!lot || row.lot === lot);

export function useStockMoves(filter: MoveFilter) {
  return usePagedQuery(listStockMovesInfiniteOptions({ query: { ...useSiteScope(filter.location_id), ...filter } }));
}

export function useLocations(filter: NonNullable<ListLocationsData['query']>) {
  const site = useSite();
  return usePagedQuery(listLocationsInfiniteOptions({ query: { site_id: site.id, ...filter } }));
}

export interface LocationChoice {
  id: string;
  code: string;
  item_count?: number;
}

/** Lists a site's locations, from the prefetched codes while the server cannot be reached. */
export function useLocationChoices(siteId: string, searchText: string | undefined) {
  return usePagedQuery({
    queryKey: ['locationChoices', siteId, searchText],
    queryFn: async ({ pageParam, signal }): Promise<Page<LocationChoice>> => {
      const cursor = typeof pageParam === 'string' ? pageParam : undefined;
      try {
        return (await listLocations({ query: { site_id: siteId, q: searchText, cursor }, signal })).data;
      } catch (error) {
        const cached = listCachedCodes(siteId, ['location']);
        if (!isNetworkError(error) || cursor || cached.length === 0) throw error;
        const matches = cached.filter(({ code }) => code.toLowerCase().includes(searchText?.toLowerCase() ?? ''));
        return { data: matches.sort((first, second) => first.code.localeCompare(second.code)), next_cursor: null };
      }
    },
  });
}

export const useLocation = (id: string) => useQuery(getLocationOptions({ path: { id } }));

export const useStockTransfer = (id: string) => useQuery(getStockTransferOptions({ path: { id } }));

export const useStockCount = (id: string) => useQuery(getStockCountOptions({ path: { id } }));

export const useRecentCounts = (locationId: string) =>
  useQuery(listStockCountsOptions({ query: { location_id: locationId, limit: RECENT_COUNT_LIMIT } }));

export function saveLocation(id: string | undefined, body: LocationInput, options: CommandOptions) {
  return id ? updateLocation({ path: { id }, body }) : createLocation({ body, ...options });
}
