import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import type { Owner } from '../../../scripts/api-client';

/** Pays one rupee at a time and, like a phone's queue, keeps each payment until it is acknowledged. */
export class Cashier {
  /** Receipt numbers by payment id. */
  readonly acknowledged = new Map<string, string>();
  private readonly unanswered = new Map<string, object>();

  constructor(private readonly students: { id: string }[]) {}

  private async send(owner: Owner, id: string) {
    const receipt = await owner.put(`/payments/${id}`, this.unanswered.get(id)).catch((error) => {
      // No answer, or a database that is away, is what these tests cause. Anything else is a fault.
      if (error.status !== undefined && error.status !== 503) throw error;
    });
    if (!receipt) return sleep(20);
    this.acknowledged.set(id, receipt.receiptNumber);
    this.unanswered.delete(id);
  }

  /** Keeps a payment under way with each of `owners` until `work` is done. */
  async payDuring(owners: Owner[], work: () => Promise<unknown>) {
    let working = true;
    const paying = owners.map(async (owner) => {
      while (working) {
        const id = randomUUID();
        const { id: studentId } = this.students[this.acknowledged.size % this.students.length];
        this.unanswered.set(id, { studentId, amount: 100, paidOn: '2027-03-01', method: 'cash' });
        await this.send(owner, id);
      }
    });
    await Promise.all([...paying, work().finally(() => (working = false))]);
  }

  /** Checks what was acknowledged, then sends the rest again and checks that nothing counts twice. */
  async expectEachPaymentOnce(owner: Owner) {
    const stored = async () =>
      new Map(
        (await owner.list('/payments?month=2027-03')).map((row) => [row.id, row.receiptNumber]),
      );
    const before = await stored();
    expect([...this.acknowledged].filter(([id, receipt]) => before.get(id) !== receipt)).toEqual(
      [],
    );

    for (const id of this.unanswered.keys()) await this.send(owner, id);
    const count = this.acknowledged.size;
    expect(this.unanswered.size).toBe(0);
    expect(await stored()).toEqual(this.acknowledged);
    expect([...this.acknowledged.values()].map(Number).sort((a, b) => a - b)).toEqual(
      Array.from({ length: count }, (_, index) => index + 1),
    );
    expect(await owner.get('/dashboard?month=2027-03')).toMatchObject({ collected: count * 100 });
  }
}
