import { z } from 'zod';
import { PERMISSIONS } from '../permissions';
import { membership } from './auth';
import { clientId, line } from './common';

const permissions = z
  .array(z.enum(PERMISSIONS, `Choose from ${PERMISSIONS.join(', ')}.`), 'List the permissions.')
  .overwrite((chosen) => PERMISSIONS.filter((permission) => chosen.includes(permission)));

export const newInvite = z.object({
  id: clientId.optional(),
  contact: line('Enter a mobile number or an email address.', 254),
  permissions,
});
export type NewInvite = z.output<typeof newInvite>;

export const teammateEdit = z.object({ permissions });

export const teammate = membership.omit({ institute: true }).extend({
  userId: z.string().nullable(),
  /** Empty until they have joined and given a name. */
  name: z.string(),
  inviteContact: z.string(),
});
export type Teammate = z.output<typeof teammate>;

export const sentInvite = teammate.extend({
  /** For an email invite. Only its hash is kept, so it is shown this once. */
  code: z.string().nullable(),
});
export type SentInvite = z.output<typeof sentInvite>;

export const inviteClaim = z.object({ code: z.string().max(40).optional() });
export type InviteClaim = z.output<typeof inviteClaim>;
