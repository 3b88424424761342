import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { ReminderStatus } from '@fees/core/reminders/types';

/** Written out, not bound as a parameter, so that both databases can use their partial indexes. */
export function hasStatus(status: ReminderStatus): RawBuilder<SqlBool> {
  const isIt = sql<SqlBool>`"reminders"."status" = ${sql.lit(status)}`;
  return status === 'queued' ? isIt : sql`${isIt} and "reminders"."status" <> 'queued'`;
}

/** No later reminder for the same due has had its turn. */
export const IS_LATEST = sql<SqlBool>`not exists (
  select 1 from "reminders" as "next"
  where "next"."dueId" = "reminders"."dueId" and "next"."scheduledFor" > "reminders"."scheduledFor"
    and "next"."status" in ('sending', 'sent', 'delivered', 'failed', 'ready', 'opened'))`;
