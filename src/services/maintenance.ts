import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import {
  type AssetInput,
  createAsset,
  createMaintenancePlan,
  type ListAssetsData,
  type ListMaintenanceJobsData,
  type MaintenancePlanInput,
  updateAsset,
  updateMaintenancePlan,
} from './generated';
import {
  getAssetOptions,
  getMaintenanceJobOptions,
  getMaintenancePlanOptions,
  listAssetsInfiniteOptions,
  listMaintenanceJobsInfiniteOptions,
  listMaintenancePlansInfiniteOptions,
  listMeterReadingsInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import type { CommandOptions } from './use-command';

const HISTORY_PAGE_SIZE = 5;

export function useAssets(filter: ListAssetsData['query']) {
  return usePagedQuery(listAssetsInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const useAsset = (id: string) => useQuery(getAssetOptions({ path: { id } }));

export const useAssetPlans = (assetId: string) =>
  usePagedQuery(listMaintenancePlansInfiniteOptions({ query: { asset_id: assetId } }));

export const useAssetJobs = (assetId: string, status: 'active' | 'done') =>
  usePagedQuery(listMaintenanceJobsInfiniteOptions({ query: { asset_id: assetId, status, limit: HISTORY_PAGE_SIZE } }));

export const useMeterReadings = (assetId: string) =>
  usePagedQuery(listMeterReadingsInfiniteOptions({ query: { asset_id: assetId, limit: HISTORY_PAGE_SIZE } }));

export const useMaintenancePlan = (id: string) => useQuery(getMaintenancePlanOptions({ path: { id } }));

export function useMaintenanceJobs(filter: ListMaintenanceJobsData['query']) {
  return usePagedQuery(listMaintenanceJobsInfiniteOptions({ query: { site_id: useSite().id, ...filter } }));
}

export const useMaintenanceJob = (id: string) => useQuery(getMaintenanceJobOptions({ path: { id } }));

export function saveAsset(id: string | undefined, body: AssetInput, options: CommandOptions) {
  return id ? updateAsset({ path: { id }, body }) : createAsset({ body, ...options });
}

export function saveMaintenancePlan(id: string | undefined, body: MaintenancePlanInput, options: CommandOptions) {
  return id ? updateMaintenancePlan({ path: { id }, body }) : createMaintenancePlan({ body, ...options });
}
