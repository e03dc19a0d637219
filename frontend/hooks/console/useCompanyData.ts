import type { UseQueryResult } from '@tanstack/react-query';
import { requestApi } from '../../services/apiClient';
import { useIsSignedIn } from '../../stores/sessionStore';
import type { ApiSchemas } from '../../types/apiOperations';
import type { ConsoleModelSummary, ConsoleRegion, Membership, Team } from '../../types/console';
import { useConsoleQuery } from './useConsoleQuery';

export function useMembership(): UseQueryResult<Membership> {
  return useConsoleQuery(['membership'], (signal) => requestApi('get', '/membership', { signal }), {
    enabled: useIsSignedIn(),
  });
}

/** A members-only call from someone who was removed would end their session, so it waits for this check. */
export function isMembershipConfirmed({ data, isFetching }: UseQueryResult<Membership>): boolean {
  return Boolean(data?.company) && !isFetching;
}

export function useCompanyModels(enabled: boolean = true): UseQueryResult<ConsoleModelSummary[]> {
  return useConsoleQuery(
    ['models'],
    async (signal) => (await requestApi('get', '/company/models', { signal })).items,
    { enabled },
  );
}

export function useInboxSummary(enabled: boolean = true): UseQueryResult<ApiSchemas['InboxSummary']> {
  return useConsoleQuery(
    ['inboxSummary'],
    (signal) => requestApi('get', '/company/quotes/summary', { signal }),
    { enabled: useIsSignedIn() && enabled },
  );
}

export function useServiceRegions(): UseQueryResult<ConsoleRegion[]> {
  return useConsoleQuery(
    ['regions'],
    async (signal) => (await requestApi('get', '/company/regions', { signal })).items,
  );
}

export function useTeam(): UseQueryResult<Team> {
  return useConsoleQuery(['team'], (signal) => requestApi('get', '/company/team', { signal }));
}
