import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import type { ListInspectionsData, ListNonConformancesData, ListTraceableLotsData } from './generated';
import {
  getInspectionOptions,
  getInspectionTemplateOptions,
  getLotTraceOptions,
  getNonConformanceOptions,
  listInspectionsInfiniteOptions,
  listInspectionTemplatesInfiniteOptions,
  listNonConformancesInfiniteOptions,
  listTraceableLotsInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';

export function useInspections(filter: ListInspectionsData['query']) {
  return usePagedQuery(listInspectionsInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const useInspection = (id: string) => useQuery(getInspectionOptions({ path: { id } }));

export const useInspectionTemplates = (q: string | undefined) =>
  usePagedQuery(listInspectionTemplatesInfiniteOptions({ query: { q } }));

export const useInspectionTemplate = (itemId: string) =>
  useQuery(getInspectionTemplateOptions({ path: { id: itemId } }));

export function useNonConformances(filter: ListNonConformancesData['query']) {
  return usePagedQuery(listNonConformancesInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const useNonConformance = (id: string) => useQuery(getNonConformanceOptions({ path: { id } }));

export function useTraceableLots(filter: ListTraceableLotsData['query']) {
  return usePagedQuery(listTraceableLotsInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const useLotTrace = (itemId: string, lot: string) =>
  useQuery(getLotTraceOptions({ query: { item_id: itemId, lot } }));
