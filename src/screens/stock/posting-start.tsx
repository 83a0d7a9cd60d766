import { useQueries } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationNamer } from '@/components/location-picker';
import { Screen, ScrollContent } from '@/components/screen';
import { ErrorState, LoadingState, StateView } from '@/components/state-view';
import { useCan, useSite } from '@/hooks/use-session';
import type { Reference } from '@/lib/schemas';
import { getItemOptions, getLocationOptions } from '@/services/generated/@tanstack/react-query.gen';
import { isNetworkError } from '@/services/problem';
import { listCachedCodes } from '@/services/scan-codes';

import { type StockItem, toStockItem } from './stock-item';

interface RecordNames {
  getItem: (id: string) => StockItem;
  getLocation: (id: string) => Reference;
}

interface PostingStartProps {
  title: string;
  /** The records that the form starts with. */
  itemIds: string[];
  locationIds: string[];
  isLoading?: boolean;
  children: (names: RecordNames) => ReactNode;
}

/**
 * Names the records that a posting starts with, from the prefetched codes or else from the server, and then keeps
 * the form mounted. Offline, a record that is not cached gets a generic name, so that the work can continue.
 */
export function PostingStart({ title, itemIds, locationIds, isLoading, children }: PostingStartProps) {
  const { t } = useTranslation();
  const site = useSite();
  const canPost = useCan()('stock.write');
  const nameLocation = useLocationNamer();
  const [codes] = useState(
    () => new Map(listCachedCodes(site.id, ['item', 'location']).map((code) => [code.id, code])),
  );
  const itemQueries = useQueries({
    queries: itemIds
      .filter((id) => !codes.has(id))
      .map((id) => getItemOptions({ path: { id }, query: { site_id: site.id } })),
  });
  const locationQueries = useQueries({
    queries: locationIds.filter((id) => !codes.has(id)).map((id) => getLocationOptions({ path: { id } })),
  });
  const [isStarted, setIsStarted] = useState(false);
  const queries = [...itemQueries, ...locationQueries];
  const failedQuery = queries.find(({ data, error }) => !data && error && !isNetworkError(error));
  if (!isStarted && !isLoading && !failedQuery && !queries.some((query) => query.isPending)) setIsStarted(true);

  if (!isStarted || !canPost) {
    return (
      <Screen title={title}>
        <ScrollContent>
          {!canPost && <StateView icon="lock" title={t('states.forbiddenTitle')} message={t('errors.forbidden')} />}
          {canPost && failedQuery && (
            <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />
          )}
          {canPost && !failedQuery && <LoadingState />}
        </ScrollContent>
      </Screen>
    );
  }
  return children({
    getItem: (id) => {
      const item = codes.get(id) ?? itemQueries.find(({ data }) => data?.id === id)?.data;
      return item ? toStockItem(item) : { id, name: t('items.one'), unit: '', hasIntegerQty: false };
    },
    getLocation: (id) => {
      const location = codes.get(id) ?? locationQueries.find(({ data }) => data?.id === id)?.data;
      return location
        ? nameLocation(location)
        : { id, name: t(id === site.default_location_id ? 'stock.locations.default' : 'stock.locations.one') };
    },
  });
}
