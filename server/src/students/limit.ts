import { STUDENT_LIMITS } from '@fees/core/tiers';
import { conflict } from '../http/errors';
import type { Scope } from '../institutes/scope';

export async function countActiveStudents(scope: Scope): Promise<number> {
  const { count } = await scope
    .from('students')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  return count;
}

export async function checkRoomFor(scope: Scope, newcomers: number): Promise<void> {
  const limit = STUDENT_LIMITS[scope.institute.planTier];
  if (limit === null || (await countActiveStudents(scope)) + newcomers <= limit) return;
  throw conflict(
    'student_limit',
    'The student limit is reached. Upgrade plan or archive a student.',
  );
}
