import type { Invite } from '@fees/core/api/auth';
import type { Page } from '@fees/core/api/common';
import type { InviteClaim, NewInvite, SentInvite, Teammate } from '@fees/core/api/team';
import { switchInstitute } from '../services/session';
import {
  acceptInvite,
  changeAccess,
  declineInvite,
  listTeam,
  revokeAccess,
  sendInvite,
  type AccessChange,
} from '../services/team';
import { useInstituteMutation } from './useInstituteData';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { refreshMe } from './useMe';

export const useTeam = (): PagedQuery<Page<Teammate>> =>
  usePagedQuery(['team'], listTeam, { persist: true });

export const useInviting = (): ((body: NewInvite) => Promise<SentInvite>) =>
  useInstituteMutation(sendInvite).mutateAsync;
export const useAccessChange = (): ((change: AccessChange) => Promise<Teammate>) =>
  useInstituteMutation(changeAccess).mutateAsync;
export const useRevoking = (): ((id: string) => Promise<void>) =>
  useInstituteMutation(revokeAccess).mutateAsync;

interface InviteAnswers {
  accept: (claim: InviteClaim) => Promise<void>;
  decline: () => Promise<void>;
}

export function useInviteAnswers({ id, instituteId }: Invite): InviteAnswers {
  return {
    async accept(claim) {
      await acceptInvite(id, claim);
      await refreshMe();
      await switchInstitute(instituteId);
    },
    decline: () => declineInvite(id).then(refreshMe),
  };
}
