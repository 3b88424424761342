import { sql, type SqlBool } from 'kysely';

// Written out, not bound as parameters, so that both databases can use their partial indexes.

/** A due with something left to pay. Withdrawn and waived dues never are. */
export const IS_OPEN = sql<SqlBool>`"dues"."unsettled" > 0`;
/** A payment that has not been deleted. */
export const IS_LIVE = sql<SqlBool>`"payments"."voidedAt" is null`;
