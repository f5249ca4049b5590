import { directoryApi } from '@taxi/domain/api/directory';
import type { Endpoint, Page } from '@taxi/domain/api/endpoint';
import { linksApi, membersApi } from '@taxi/domain/api/orgs';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { KEPT_OFFLINE } from './cache/query-client';
import { api } from './device';
import { readAllPages } from './http/pages';

type ListEndpoint<Item> = Endpoint & { response: z.ZodType<Page<Item>> };

export function allPages<Item>(
  endpoint: ListEndpoint<Item>,
  query?: object,
  params?: object,
): Promise<Item[]> {
  const call = api as (endpoint: Endpoint, request: unknown) => Promise<Page<Item>>;
  return readAllPages((page) => call(endpoint, { params, query: { ...query, ...page } }));
}

const useList = <Item>(queryKey: string[], endpoint: ListEndpoint<Item>, enabled: boolean) =>
  useQuery({ queryKey, queryFn: () => allPages(endpoint), meta: KEPT_OFFLINE, enabled });

export const useMembers = (enabled = true) => useList(['members'], membersApi.list, enabled);
export const useVehicles = (enabled = true) => useList(['vehicles', 'fleet'], vehiclesApi.list, enabled);
export const useDirectory = (enabled = true) => useList(['links', 'directory'], directoryApi.list, enabled);
export const useLinks = (enabled = true) => useList(['links'], linksApi.list, enabled);
