import { expect, test } from 'vitest';
import { useTestServer } from '../testing/server';

const server = useTestServer();

test("one institute's failing night stops no other's, and is made up once mended", async () => {
  const [broken, sound] = [await server.owner(), await server.owner()];
  const [stuck, billed] = [await broken.addStudent(), await sound.addStudent()];
  const setPrices = (prices) =>
    server.db
      .updateTable('feePlans')
      .set({ prices })
      .where('instituteId', '=', broken.instituteId)
      .execute();
  server.services.log.level = 'silent';

  await setPrices('not JSON');
  await server.moveTo('2027-03-02 00:01');
  await setPrices('[]');
  expect(await sound.dues(billed)).toHaveLength(2);
  expect(await broken.dues(stuck)).toHaveLength(1);

  await server.moveTo('2027-03-02 00:06');
  expect(await broken.dues(stuck)).toHaveLength(2);
});
