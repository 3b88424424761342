import type { Me } from '@fees/core/api/auth';
import type { NewInstitute } from '@fees/core/api/institutes';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { i18n } from '../i18n';
import { store } from '../redux/store';
import { ApiError } from '../services/ApiError';
import { instituteKey, KEPT_ON_DEVICE, ME_KEY, queryClient } from '../services/queryClient';
import { endSession } from '../services/session';
import { createInstitute, fetchMe } from '../services/signIn';
import { showToast } from '../services/toast';

function grantIn(me: Me, instituteId: string): string {
  const membership = me.memberships.find((each) => each.instituteId === instituteId);
  return JSON.stringify([membership?.role, membership?.status, membership?.permissions]);
}

/** What was fetched under other permissions may hold amounts that this person must not see. */
function dropOutdatedGrants(before: Me | undefined, after: Me): void {
  for (const { instituteId } of before?.memberships ?? []) {
    if (before && grantIn(before, instituteId) !== grantIn(after, instituteId)) {
      void queryClient.resetQueries({ queryKey: instituteKey(instituteId) });
    }
  }
}

function tellOfLostAccess(before: Me | undefined, after: Me): void {
  const lost = before?.memberships.find(
    ({ id }) => !after.memberships.some((kept) => kept.id === id),
  );
  if (lost) showToast(i18n.t('account.invites.lost', { name: lost.institute.name }), 'info');
}

async function loadMe(): Promise<Me> {
  const { token } = store.getState().session;
  try {
    const me = await fetchMe();
    const before = queryClient.getQueryData<Me>(ME_KEY);
    dropOutdatedGrants(before, me);
    tellOfLostAccess(before, me);
    return me;
  } catch (error) {
    if (
      error instanceof ApiError &&
      error.status === 401 &&
      token &&
      token === store.getState().session.token
    ) {
      showToast(i18n.t('auth.expired'), 'info');
      void endSession();
    }
    throw error;
  }
}

export const useMeQuery = (): UseQueryResult<Me> =>
  useQuery({ queryKey: ME_KEY, queryFn: loadMe, ...KEPT_ON_DEVICE });

/** Call after changing the account, its invites, or an institute's name, currency or zone. */
export const refreshMe = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ME_KEY });

export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('This screen needs a signed-in account.');
  return me;
}

export const useInstituteCreation = (): ((body: NewInstitute) => Promise<unknown>) =>
  useMutation({ mutationFn: createInstitute, onSuccess: refreshMe }).mutateAsync;
