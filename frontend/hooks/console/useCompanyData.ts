import type { UseQueryResult } from '@tanstack/react-query';
import { refreshUser } from '../../services/account/session';
import { requestApi } from '../../services/apiClient';
import { useIsSignedIn, useSessionStore } from '../../stores/sessionStore';
import type { ApiSchemas } from '../../types/apiOperations';
import type { ConsoleModelSummary, ConsoleRegion, Membership, Team } from '../../types/console';
import { useConsoleQuery } from './useConsoleQuery';

async function fetchMembership(signal: AbortSignal): Promise<Membership> {
  const membership = await requestApi('get', '/membership', { signal });
  const hasCompanyChanged = (membership.company?.id ?? null) !== useSessionStore.getState().user?.companyId;
  if (hasCompanyChanged) await refreshUser();
  return membership;
}

export function useMembership(): UseQueryResult<Membership> {
  return useConsoleQuery(['membership'], fetchMembership, {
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
