import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import type { GetReportData, ReportName } from './generated';
import {
  getDashboardOptions,
  getReportInfiniteOptions,
  getWorkCountsOptions,
  listSearchResultsOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';

export type ReportFilter = NonNullable<GetReportData['query']>;

export const useDashboard = () => useQuery(getDashboardOptions({ query: { site_id: useSite().id } }));

export const useWorkCounts = () => useQuery(getWorkCountsOptions({ query: { site_id: useSite().id } }));

export const useReport = (name: ReportName, filter: ReportFilter) =>
  usePagedQuery(getReportInfiniteOptions({ path: { name }, query: filter }));

export function useSearchResults(text: string | undefined) {
  const options = listSearchResultsOptions({ query: { q: text ?? '', site_id: useSite().id } });
  return useQuery({ ...options, enabled: text !== undefined, placeholderData: keepPreviousData });
}
