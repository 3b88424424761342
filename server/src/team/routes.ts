import { me } from '@fees/core/api/auth';
import { pageOf, pageQuery } from '@fees/core/api/common';
import { inviteClaim, newInvite, sentInvite, teammate, teammateEdit } from '@fees/core/api/team';
import { describeUser } from '../auth/me';
import { slicePage } from '../db/paging';
import { changeRoute, readRoute, userRoute, type Route } from '../http/route';
import { acceptInvite, declineInvite, invite } from './invites';
import { listTeam, revoke, setPermissions } from './members';

export const teamRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/team',
    summary: 'The staff and the open invites',
    need: 'owner',
    query: pageQuery,
    answer: pageOf(teammate),
    handle: async (scope, { query }) => slicePage(await listTeam(scope), query),
  }),
  changeRoute({
    method: 'POST',
    path: '/invites',
    summary: 'Invite someone by phone or email. An email invite comes with a one-time code',
    need: 'owner',
    body: newInvite,
    answer: sentInvite,
    status: 201,
    handle: (change, { body }) => invite(change, body),
  }),
  changeRoute({
    method: 'PATCH',
    path: '/team/:id',
    summary: 'Change what a staff member may do',
    need: 'owner',
    body: teammateEdit,
    answer: teammate,
    handle: (change, { params, body }) => setPermissions(change, params.id, body.permissions),
  }),
  changeRoute({
    method: 'DELETE',
    path: '/team/:id',
    summary: "Revoke a staff member's access, or cancel an invite",
    need: 'owner',
    handle: (change, { params }) => revoke(change, params.id),
  }),
  userRoute({
    method: 'POST',
    path: '/api/invites/:id/accept',
    summary: 'Join the institute that invited the caller',
    body: inviteClaim,
    answer: me,
    handle: async (caller, { params, body }) => {
      await acceptInvite(caller, params.id, body.code);
      return describeUser(caller.services.db, caller.userId);
    },
  }),
  userRoute({
    method: 'POST',
    path: '/api/invites/:id/decline',
    summary: 'Decline an invite',
    handle: (caller, { params }) => declineInvite(caller, params.id),
  }),
];
