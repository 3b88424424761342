import { expect, it } from 'vitest';
import { useTestServer } from '../testing/server';

const server = useTestServer();

it('makes many texts ready together, and one that cannot be written holds up no other', async () => {
  const owner = await server.owner({ planTier: 'pro' });
  await server.db.updateTable('institutes').set({ gatewayApproved: 0 }).execute();
  const { id: feePlanId } = await owner.addPlan();
  for (let family = 10; family < 65; family++)
    await owner.addStudent({ feePlanId, payerPhone: `98765000${family}` });
  const sibling = await owner.addStudent({ feePlanId, name: 'Dev', payerPhone: '9876500010' });
  const broken = { instituteId: owner.instituteId, phone: '+919876500011', optedOut: 0 };
  await server.db
    .insertInto('payers')
    .values({ ...broken, language: 'none', channel: null })
    .execute();
  server.services.log.level = 'silent';

  await server.moveTo('2027-03-02 09:01');
  const ready = await owner.all('/reminders/ready');
  expect(ready).toHaveLength(54);
  expect(ready[0].students).toContainEqual({ id: sibling.id, name: 'Dev' });
  expect(ready[0].students).toHaveLength(2);
  expect(server.gateway.sent).toEqual([]);
});
