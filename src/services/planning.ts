import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import { type DeliveryEstimateInput, estimateDelivery, type ListMrpSuggestionsData } from './generated';
import {
  getMrpSuggestionOptions,
  getScheduleOptions,
  getSiteCalendarOptions,
  listExpediteNoticesInfiniteOptions,
  listMrpSuggestionsInfiniteOptions,
  previewLevellingOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';

export type SuggestionFilter = NonNullable<ListMrpSuggestionsData['query']>;

/** A supplier's checkbox selects the loaded rows, so a page is as large as the server allows. */
const SUGGESTION_PAGE_SIZE = 200;
const NOTICE_PAGE_SIZE = 20;

/** Lists the suggestions of the site's current run. The first page has the run, if there is one. */
export function useSuggestions(filter: SuggestionFilter) {
  const query = { site_id: useSite().id, limit: SUGGESTION_PAGE_SIZE, ...filter };
  return usePagedQuery(listMrpSuggestionsInfiniteOptions({ query }));
}

export function useExplanation(id: string) {
  return useQuery(getMrpSuggestionOptions({ path: { id } }));
}

export function useExpediteNotices(runId: string) {
  return usePagedQuery(listExpediteNoticesInfiniteOptions({ path: { id: runId }, query: { limit: NOTICE_PAGE_SIZE } }));
}

export function useScheduleWeek(firstDate: string) {
  return useQuery(getScheduleOptions({ query: { site_id: useSite().id, from: firstDate } }));
}

export function useLevellingPlan() {
  return useQuery({ ...previewLevellingOptions({ query: { site_id: useSite().id } }), gcTime: 0 });
}

export function useSiteCalendar() {
  return useQuery(getSiteCalendarOptions({ path: { id: useSite().id } }));
}

export function useDeliveryEstimate(body: DeliveryEstimateInput) {
  return useQuery({
    queryKey: ['deliveryEstimate', body],
    queryFn: async ({ signal }) => (await estimateDelivery({ body, signal })).data,
    enabled: body.lines.length > 0,
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}
