import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import {
  type BomInput,
  createBom,
  createWorkCentre,
  type ListBomsData,
  type ListWorkCentresData,
  updateBom,
  updateWorkCentre,
  type WorkCentreInput,
} from './generated';
import {
  getBomDifferencesOptions,
  getBomOptions,
  getWorkCentreOptions,
  listBomsInfiniteOptions,
  listWorkCentresInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import type { CommandOptions } from './use-command';

/** One 8-hour shift. */
export const DEFAULT_CAPACITY_MIN = 480;

export function useWorkCentres(filter: ListWorkCentresData['query']) {
  const site = useSite();
  return usePagedQuery(listWorkCentresInfiniteOptions({ query: { site_id: site.id, ...filter } }));
}

export const useWorkCentre = (id: string) => useQuery(getWorkCentreOptions({ path: { id } }));

export function saveWorkCentre(id: string | undefined, body: WorkCentreInput, options: CommandOptions) {
  return id ? updateWorkCentre({ path: { id }, body }) : createWorkCentre({ body, ...options });
}

export const useBoms = (filter: ListBomsData['query']) => usePagedQuery(listBomsInfiniteOptions({ query: filter }));

export const useBom = (id: string) => useQuery(getBomOptions({ path: { id } }));

/** Compares a revision with baseId, or with the previous revision. */
export function useBomDifferences(id: string, baseId: string | undefined) {
  const options = getBomDifferencesOptions({ path: { id }, query: { base_id: baseId } });
  return useQuery({ ...options, placeholderData: keepPreviousData });
}

export function saveBom(draftId: string | undefined, body: BomInput, options: CommandOptions) {
  return draftId ? updateBom({ path: { id: draftId }, body }) : createBom({ body, ...options });
}
