import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useRefreshControl } from '@/hooks/use-refresh-control';

import { FreshnessNotices } from './freshness-notices';
import { Footer, Screen, type ScreenProps, ScrollContent } from './screen';
import { ErrorState, LoadingState } from './state-view';

type RecordQuery<Data> = UseQueryResult<Data, unknown>;

interface RecordLoaderProps<Data> extends Omit<ScreenProps, 'actions'> {
  query: RecordQuery<Data>;
  /** Returns the whole screen. */
  children: (record: Data) => ReactNode;
}

/** Shows a loading or error screen until a record is there. Editors and postings start with it. */
export function RecordLoader<Data>({ query, children, ...screenProps }: RecordLoaderProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        {query.isPending ? <LoadingState /> : <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      </ScrollContent>
    </Screen>
  );
}

interface RecordDetailProps<Data> extends Omit<ScreenProps, 'actions'> {
  query: RecordQuery<Data>;
  renderActions?: (record: Data) => ReactNode;
  /** Returns the footer's content, or false for no footer. */
  renderFooter?: (record: Data) => ReactNode;
  /** Returns the cards and sections. */
  children: (record: Data) => ReactNode;
}

/** A screen that shows one record, with pull to refresh and every state. */
export function RecordDetail<Data>({
  query,
  renderActions,
  renderFooter,
  children,
  ...screenProps
}: RecordDetailProps<Data>) {
  const refreshControl = useRefreshControl();
  return (
    <RecordLoader query={query} {...screenProps}>
      {(record) => {
        const footer = renderFooter?.(record);
        return (
          <Screen {...screenProps} actions={renderActions?.(record)}>
            <ScrollContent refreshControl={refreshControl}>
              <FreshnessNotices query={query} />
              {children(record)}
            </ScrollContent>
            {footer ? <Footer>{footer}</Footer> : null}
          </Screen>
        );
      }}
    </RecordLoader>
  );
}
