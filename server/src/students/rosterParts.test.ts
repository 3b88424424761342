import { expect, test } from 'vitest';
import { useTestServer } from '../testing/server';
import { withoutHeldParts } from './rosterParts';

const server = useTestServer();
const digestsOf = ({ parts }) => parts.map(({ digest }) => digest).join('.');

test('a device that holds the roster is sent only the student who paid', async () => {
  const owner = await server.owner();
  const [asha] = [await owner.addStudent(), await owner.addStudent({ name: 'Ravi' })];
  const whole = await owner.get('/roster');
  expect(whole.items).toHaveLength(2);
  const since = () => owner.get(`/roster?held=${digestsOf(whole)}`);
  expect(await since()).toEqual({ ...whole, items: [] });
  await owner.pay(asha, 1000);
  expect((await since()).items).toMatchObject([{ id: asha.id, balance: 50_000 }]);
});

test('one student more, less or changed among 5,000 costs a small part of them', () => {
  const everyone = Array.from({ length: 5000 }, (_, index) => ({ id: `student-${index}` }));
  const held = digestsOf(withoutHeldParts(everyone));
  for (const changed of [
    everyone.toSpliced(7, 0, { id: 'newcomer' }),
    everyone.toSpliced(7, 1),
    everyone.with(2500, { ...everyone[2500], balance: 1 }),
  ]) {
    const { items, parts } = withoutHeldParts(changed, held);
    expect(items.length).toBeGreaterThan(0);
    expect(items.length).toBeLessThan(500);
    expect(parts.reduce((sum, { size }) => sum + size, 0)).toBe(changed.length);
  }
});
