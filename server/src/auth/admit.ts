import type { FastifyRequest } from 'fastify';
import { id } from '@fees/core/api/common';
import { allows, type Need, type Permission } from '@fees/core/permissions';
import { prepared, type Slot } from '../db/prepared';
import type { InstituteRow } from '../db/schema';
import { forbidden, notFound, unauthorised } from '../http/errors';
import type { Actor } from '../institutes/scope';
import type { Services } from '../services';
import { hashSecret, resumeSession } from './sessions';

export interface Caller {
  services: Services;
  userId: string;
  tokenHash: string;
}

export async function admitUser(services: Services, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw unauthorised('Please sign in.');
  const tokenHash = hashSecret(token);
  const userId = await resumeSession(services, tokenHash);
  if (!userId) throw unauthorised('Your sign-in has ended. Please sign in again.');
  return { services, userId, tokenHash };
}

const membershipsOf = prepared((db, instituteId: Slot, userId: Slot) =>
  db
    .selectFrom('memberships')
    .innerJoin('institutes', 'institutes.id', 'memberships.instituteId')
    .selectAll('institutes')
    .select(['memberships.role', 'memberships.permissions', 'memberships.status'])
    .where('memberships.instituteId', '=', instituteId)
    .where('memberships.userId', '=', userId),
);

/** Membership is read on every call, so a change or revocation holds from the next one. */
export async function admitMember(
  services: Services,
  request: FastifyRequest,
  need: Need,
): Promise<{ institute: InstituteRow; actor: Actor }> {
  const { userId } = await admitUser(services, request);
  const instituteId =
    id.safeParse((request.params as Record<string, string>).instituteId).data ?? '';
  const [found] = await membershipsOf(services.db, instituteId, userId);
  if (!found) throw notFound('institute');
  const { role, permissions, status, ...institute } = found;
  if (status !== 'active') throw forbidden('You no longer have access to this institute.');
  const actor: Actor = { userId, role, permissions: JSON.parse(permissions) as Permission[] };
  if (!allows(actor, need)) {
    const needed = [need].flat().join(' and ');
    throw forbidden(
      need === 'owner'
        ? 'Only the owner can do this.'
        : `This needs the ${needed} permission. Ask the owner.`,
    );
  }
  return { institute, actor };
}
