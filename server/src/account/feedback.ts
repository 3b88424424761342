import type { Feedback, NewFeedback } from '@fees/core/api/account';
import type { Page, PageQuery } from '@fees/core/api/common';
import { newId } from '@fees/core/ids';
import type { Caller } from '../auth/admit';
import { spend } from '../auth/throttle';
import { fetchPage } from '../db/paging';
import { idTaken } from '../http/errors';

export function listFeedback(
  { services, userId }: Caller,
  query: PageQuery,
): Promise<Page<Feedback>> {
  const own = services.db.selectFrom('feedback').selectAll().where('userId', '=', userId);
  return fetchPage(own, query, {
    by: ['createdAt', 'id'],
    direction: 'desc',
    keyOf: ({ createdAt, id }) => [createdAt, id],
  });
}

export async function sendFeedback(
  { services, userId }: Caller,
  { id = newId(), text }: NewFeedback,
): Promise<Feedback> {
  const { db, clock } = services;
  await spend(services, [{ key: `feedback from ${userId}`, most: 20, minutes: 60 }]);
  await db
    .insertInto('feedback')
    .values({ id, userId, text, status: 'open', answer: null, createdAt: clock.now() })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const saved = await db.selectFrom('feedback').selectAll().where('id', '=', id).executeTakeFirst();
  if (saved?.userId !== userId) throw idTaken();
  return saved;
}
