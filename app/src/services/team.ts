import type { Page } from '@fees/core/api/common';
import type { InviteClaim, NewInvite, SentInvite, Teammate } from '@fees/core/api/team';
import { rootApi, type Api } from './http';

export type AccessChange = Pick<Teammate, 'id' | 'permissions'>;

export const listTeam = (api: Api, cursor?: string): Promise<Page<Teammate>> =>
  api.get('/team', { cursor });
export const sendInvite = (api: Api, body: NewInvite): Promise<SentInvite> =>
  api.post('/invites', body);
export const changeAccess = (api: Api, { id, permissions }: AccessChange): Promise<Teammate> =>
  api.patch(`/team/${id}`, { permissions });
export const revokeAccess = (api: Api, id: string): Promise<void> => api.delete(`/team/${id}`);

export const acceptInvite = (id: string, claim: InviteClaim): Promise<void> =>
  rootApi.post(`/invites/${id}/accept`, claim);
export const declineInvite = (id: string): Promise<void> => rootApi.post(`/invites/${id}/decline`);
