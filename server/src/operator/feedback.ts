import type { Db } from '../db/schema';

/** Oldest first. Each message is a heading, its text and, if it has one, its answer. */
export async function listFeedback(db: Db, answeredToo: boolean): Promise<string[]> {
  const rows = await db
    .selectFrom('feedback')
    .innerJoin('users', 'users.id', 'feedback.userId')
    .selectAll('feedback')
    .select(['name', 'email', 'phone'])
    .$if(!answeredToo, (query) => query.where('status', '=', 'open'))
    .orderBy('feedback.createdAt')
    .execute();
  if (rows.length === 0) return ['No message is waiting.'];
  return rows.flatMap(({ id, createdAt, name, email, phone, text, answer }) => [
    `${id}  ${createdAt.slice(0, 10)}  ${email ?? phone}  ${name}`,
    `  ${text}`,
    ...(answer === null ? [] : [`  Answer: ${answer}`]),
  ]);
}

export async function answerFeedback(db: Db, id: string, text: string): Promise<void> {
  const answer = text.trim();
  if (answer === '') throw new Error('The answer is empty.');
  const { numUpdatedRows } = await db
    .updateTable('feedback')
    .set({ status: 'answered', answer })
    .where('id', '=', id)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    throw new Error(`There is no message ${id}; "coaching-fees feedback" lists the ids.`);
  }
}
