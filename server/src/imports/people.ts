import { groupBy, map } from 'lodash-es';
import type { StudentRow } from '../db/schema';
import type { Scope } from '../institutes/scope';
import { nameKey } from './catalogue';
import type { Entry } from './entries';

/** What tells two students of one name apart. An empty value is unknown. */
interface Marks {
  phone: string;
  payer: string;
  batches: string[];
}

type Known<Found> = Marks & { found: Found };

function isSame(a: Marks, b: Marks): boolean {
  if (a.phone && b.phone) return a.phone === b.phone;
  if (a.payer && b.payer) return a.payer === b.payer;
  if (a.batches.length === 0 || b.batches.length === 0) return true;
  return a.batches.some((batch) => b.batches.includes(batch));
}

type Person = Pick<Entry['student'], 'name' | 'payerName' | 'payerPhone'> & {
  phoneValid: boolean | number;
};

const marksOf = (person: Person, batches: readonly string[]): Marks => ({
  phone: person.phoneValid ? person.payerPhone : '',
  payer: nameKey(person.payerName),
  batches: batches.filter(Boolean).map(nameKey),
});

/** Finds a student again by name, then by phone, else payer, else batch. Siblings differ by name. */
export class People<Found> {
  /** By name, then by phone, which may be empty. */
  private readonly known = new Map<string, Map<string, Known<Found>[]>>();

  add(person: Person, batches: readonly string[], found: Found): void {
    const marks = marksOf(person, batches);
    const byPhone = this.known.get(nameKey(person.name)) ?? new Map<string, Known<Found>[]>();
    byPhone.set(marks.phone, [...(byPhone.get(marks.phone) ?? []), { ...marks, found }]);
    this.known.set(nameKey(person.name), byPhone);
  }

  hasName(name: string): boolean {
    return this.known.has(nameKey(name));
  }

  find({ student }: Entry): Found | undefined {
    const marks = marksOf(student, [student.batch]);
    const byPhone = this.known.get(nameKey(student.name));
    if (!byPhone) return undefined;
    const groups = marks.phone
      ? [byPhone.get(marks.phone), byPhone.get('')]
      : [...byPhone.values()];
    return groups.flatMap((group) => group ?? []).find((other) => isSame(marks, other))?.found;
  }
}

export async function loadEnrolled(scope: Scope): Promise<People<StudentRow['status']>> {
  const students = await scope
    .from('students')
    .select(['id', 'name', 'payerName', 'payerPhone', 'phoneValid', 'status'])
    .execute();
  const places = await scope
    .from('batchStudents')
    .innerJoin('batches', 'batches.id', 'batchStudents.batchId')
    .select(['studentId', 'batches.name'])
    .execute();
  const placesOf = groupBy(places, 'studentId');
  const people = new People<StudentRow['status']>();
  for (const student of students) {
    people.add(student, map(placesOf[student.id], 'name'), student.status);
  }
  return people;
}
