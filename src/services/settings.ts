import { useQuery } from '@tanstack/react-query';

import { useSettingsStore } from '@/stores/settings';

import type { ListDepartmentsData } from './generated';
import {
  getCompanyLogoOptions,
  getCompanyOptions,
  getHealthOptions,
  getSiteOptions,
  listDepartmentsInfiniteOptions,
  listNumberSequencesOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';

/** Returns what the configured server offers. */
export function useHealth() {
  const serverUrl = useSettingsStore((state) => state.serverUrl);
  return useQuery({ ...getHealthOptions({ baseURL: serverUrl }), enabled: serverUrl !== '' });
}

export const useCompany = () => useQuery(getCompanyOptions());

export const useCompanyLogo = () => useQuery(getCompanyLogoOptions());

export const useStoredSite = (id: string) => useQuery(getSiteOptions({ path: { id } }));

export const useDepartments = (query?: ListDepartmentsData['query']) =>
  usePagedQuery(listDepartmentsInfiniteOptions({ query: { limit: 200, ...query } }));

export const useNumberSequences = () => useQuery(listNumberSequencesOptions());
