import { randomBytes } from 'node:crypto';
import { PLAN_TIERS } from '@fees/core/tiers';
import { closeSessionsOf } from '../auth/sessions';
import { hashPassword } from '../auth/users';
import { toFlag, type Db, type InstituteRow } from '../db/schema';
import { changeInstitute } from '../institutes/change';
import { updateInstitute } from '../institutes/update';
import type { Services } from '../services';

export async function listInstitutes(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('institutes')
    .innerJoin('users', 'users.id', 'institutes.ownerId')
    .select(['institutes.id', 'institutes.name', 'planTier', 'gatewayApproved', 'email', 'phone'])
    .orderBy('institutes.createdAt')
    .execute();
  if (rows.length === 0) return ['There are no institutes yet.'];
  return rows.map(({ id, name, planTier, gatewayApproved, email, phone }) => {
    const approval = gatewayApproved ? 'approved' : 'not approved';
    return `${id}  ${planTier.padEnd(8)}  ${approval.padEnd(12)}  ${email ?? phone}  ${name}`;
  });
}

/** Takes an id only: anyone who signs up can give their institute another's name. */
async function setByOperator(
  services: Services,
  id: string,
  update: Partial<InstituteRow>,
  detail: string,
): Promise<string> {
  return changeInstitute(services, id, null, async (change) => {
    await updateInstitute(change, update);
    change.log({ action: 'institute.updated', detail, need: 'owner' });
    return `${change.institute.name}: ${detail}`;
  }).catch((cause: unknown) => {
    throw new Error(`Could not change ${id}; "coaching-fees institutes" lists the ids.`, { cause });
  });
}

export async function setTier(services: Services, id: string, typed: string): Promise<string> {
  const planTier = PLAN_TIERS.find((tier) => tier === typed.toLowerCase());
  if (!planTier) throw new Error(`The tier must be one of ${PLAN_TIERS.join(', ')}.`);
  return setByOperator(services, id, { planTier }, `The operator set the plan to ${planTier}.`);
}

export function setApproval(services: Services, id: string, approved: boolean): Promise<string> {
  const detail = `The operator turned automatic sending ${approved ? 'on' : 'off'}.`;
  return setByOperator(services, id, { gatewayApproved: toFlag(approved) }, detail);
}

/** The password is made here, so that it never sits in the shell's history. */
export async function resetPassword(db: Db, email: string): Promise<string> {
  const password = randomBytes(8).toString('hex');
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('email', '=', email.trim().toLowerCase())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new Error(`No account has the email ${email}.`);
    await closeSessionsOf(transaction, user.id);
  });
  return password;
}
