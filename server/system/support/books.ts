import { createOwner, type Owner } from '../../../scripts/api-client';

export const phoneOf = (index: number) => `+9198765${String(index).padStart(5, '0')}`;

export async function addStudents(owner: Owner, feePlanId: string, count: number, first = 0) {
  const students = [];
  for (let index = first; index < first + count; index++) {
    const fields = { name: `नमूना Student ${index}`, payerPhone: phoneOf(index) };
    students.push(await owner.addStudent(feePlanId, fields));
  }
  return students;
}

/** Four students on 1,500 a month. On 1 March they pay nothing, a part, all, and in advance. */
export async function smallInstitute(serverUrl: string) {
  const owner = await createOwner(serverUrl);
  const students = await addStudents(owner, (await owner.addPlan()).id, 4);
  await owner.pay(students[1].id, 100_050, '2027-03-01');
  await owner.pay(students[2].id, 150_000, '2027-03-01', { method: 'upi', reference: 'UTR 1' });
  await owner.pay(students[3].id, 500_000, '2027-03-01');
  return { owner, students };
}

/** Every figure and list about money that the owner can see. */
export async function booksOf(owner: Owner) {
  const students = await owner.list('/students');
  const months = ['2027-03', '2027-04'];
  return {
    dashboards: await Promise.all(months.map((month) => owner.get(`/dashboard?month=${month}`))),
    payments: await owner.list('/payments?month=2027-03'),
    dues: await Promise.all(students.map(({ id }) => owner.list(`/students/${id}/dues`))),
    students,
  };
}
