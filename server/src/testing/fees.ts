import { randomUUID } from 'node:crypto';

/** Each due as `2027-03 pending 1500`, with what is unsettled in rupees. */
export const summary = async (owner, student) =>
  (await owner.dues(student)).map((due) =>
    due.kind === 'credit'
      ? `credit ${-due.amount / 100}`
      : `${due.dueDate.slice(0, 7)} ${due.status} ${due.unsettled / 100}`,
  );

export const feesOf = (owner, student) => owner.get(`/students/${student.id}/fees`);

/** An owner with one student on the usual plan, and the paths of that fee and its first due. */
export async function enrolled(server, fields = {}, planFields = {}) {
  const owner = await server.owner();
  const plan = await owner.addPlan(planFields);
  const student = await owner.addStudent({ feePlanId: plan.id, ...fields });
  const [fee] = (await feesOf(owner, student)).items;
  const [due] = await owner.dues(student);
  return { owner, plan, student, fee: `/fees/${fee.id}`, due: `/dues/${due?.id}` };
}

export const books = (fields = {}) => ({
  id: randomUUID(),
  label: 'Books',
  amount: 35_000,
  dueDate: '2027-03-10',
  ...fields,
});

/** The status, and the field or code at fault. */
export async function refusal(client, method, path, body = undefined) {
  const { status, body: answer } = await client.call(method, path, body);
  return `${status} ${Object.keys(answer.error?.fields ?? {})[0] ?? answer.error?.code}`;
}
