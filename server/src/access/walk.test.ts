import { describe, expect, test } from 'vitest';
import { PERMISSIONS } from '@fees/core/permissions';
import { ROUTES } from '../routes';
import { Member } from '../testing/client';
import { fullInstitute, PRIVATE_WORDS } from '../testing/fullInstitute';
import { EXPECTED } from '../testing/routeNeeds';
import { START, useTestServer } from '../testing/server';
import { dumpTables, rowsMentioning } from '../testing/tables';

const GRANTS = [
  [],
  ...PERMISSIONS.map((permission) => [permission]),
  ['reports', 'payments'],
  PERMISSIONS.filter((permission) => permission !== 'payments'),
  PERMISSIONS,
];
const MONEY_FIELD =
  /"\w*(amount|balance|credit|discount|lateFee|overdue|pending|unsettled)\w*":-?\d/i;
// In `fullInstitute` every amount is at least ₹100, and nothing else is a number that large.
const LARGE_NUMBER = /[:,[]-?\d{5,}[,\]}]/;
const MONEY_IN_WORDS = /₹|\bRs\b|\bINR\b/;

const server = useTestServer();

const keyOf = ({ method, path }) =>
  `${method} ${path.replace('/api/institutes/:instituteId', 'I').replace(/:\w+/g, ':id')}`;
const keysNeeding = (wanted) => Object.keys(EXPECTED).filter((key) => wanted(EXPECTED[key][0]));
const mayEnter = (grant, need) =>
  need === 'member' || [need].flat().every((each) => grant.includes(each));

/** Each `:id` is filled by the word before it. */
function requestFor(key, ids) {
  const [method, pattern] = key.split(' ');
  const { body, query, headers, ids: chosen } = EXPECTED[key][1]?.(ids) ?? {};
  const path = pattern
    .replace(/^I/, '')
    .replace(/([\w-]+)\/:id/g, (_part, word) => `${word}/${{ ...ids, ...chosen }[word]}`);
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path, body, headers];
}

async function setUp() {
  await server.world.reset(START);
  const { owner, ids } = await fullInstitute(server);
  const staff = await server.staff(owner, []);
  const [{ id }] = (await staff.get('/api/me')).memberships;
  const grant = (permissions) => owner.patch(`/team/${id}`, { permissions });
  return { owner, ids, staff, grant, revoke: () => owner.delete(`/team/${id}`) };
}

function expectNoAmounts(answer, where) {
  for (const sign of [MONEY_FIELD, LARGE_NUMBER, MONEY_IN_WORDS]) {
    expect(JSON.stringify(answer), `an amount in ${where}`).not.toMatch(sign);
  }
}

const recordsOf = async ({ instituteId }) =>
  rowsMentioning(await dumpTables(server.db), instituteId);
const lastEntry = async (owner) => (await owner.get('/activity?limit=1')).items[0].id;

test('every route has its line in testing/routeNeeds.ts', () => {
  expect(ROUTES.map(keyOf).sort()).toEqual(Object.keys(EXPECTED).sort());
});

test('only the public routes answer someone who is not signed in', async () => {
  const { owner, ids } = await setUp();
  for (const token of [undefined, 'no-such-token']) {
    const stranger = new Member(server, token, owner.instituteId);
    for (const key of keysNeeding((need) => need !== 'public')) {
      expect((await stranger.call(...requestFor(key, ids))).status, key).toBe(401);
    }
  }
  const open = ROUTES.filter(({ need }) => need === 'public').map(keyOf);
  expect(open.sort()).toEqual(keysNeeding((need) => need === 'public').sort());
});

const INSTITUTE_KEYS = keysNeeding((need) => need !== 'public' && need !== 'user');

describe('those who are refused change nothing:', () => {
  async function expectAll(keys, caller, { owner, ids }, status) {
    const before = await recordsOf(owner);
    for (const key of keys) {
      const answer = await caller.call(...requestFor(key, ids));
      expect.soft(answer.status, key).toBe(status);
      expectNoAmounts(answer.body, key);
    }
    expect(await recordsOf(owner)).toEqual(before);
  }

  test("another institute's owner", async () => {
    const world = await setUp();
    const { token } = await server.owner();
    await expectAll(INSTITUTE_KEYS, new Member(server, token, world.owner.instituteId), world, 404);
  });

  test('revoked staff', async () => {
    const world = await setUp();
    await world.grant(PERMISSIONS);
    await world.revoke();
    await expectAll(INSTITUTE_KEYS, world.staff, world, 403);
  });

  test.each(GRANTS.map((grant) => [grant]))('staff with %j', async (grant) => {
    const world = await setUp();
    await world.grant(grant);
    const closed = INSTITUTE_KEYS.filter((key) => !mayEnter(grant, EXPECTED[key][0]));
    await expectAll(closed, world.staff, world, 403);
  });

  test("another owner who uses this institute's ids in their own", async () => {
    const { owner, ids } = await setUp();
    const other = await server.owner();
    const before = await recordsOf(owner);
    for (const key of INSTITUTE_KEYS) {
      const request = requestFor(key, ids);
      const [method, path, body] = request;
      const named = JSON.stringify([path.split('?')[0], body]);
      const answer = await other.call(...request);
      if (Object.values(ids).some((id) => named.includes(id))) {
        expect.soft([404, 409, 422], key).toContain(answer.status);
      }
      if (method === 'GET' || answer.status >= 400) {
        expect.soft(JSON.stringify(answer.body), key).not.toMatch(PRIVATE_WORDS);
      }
    }
    expect(await recordsOf(owner)).toEqual(before);
  });
});

describe('those who are let in succeed, see amounts only with payments, and are logged:', () => {
  test.each(INSTITUTE_KEYS)('%s', async (key) => {
    const [need, describeRequest] = EXPECTED[key];
    let world = await setUp();
    const { first, changesNothing } = describeRequest?.(world.ids) ?? {};
    const isChange = !key.startsWith('GET') && !changesNothing;
    for (const grant of ['owner', ...GRANTS.filter((each) => mayEnter(each, need))]) {
      if (isChange && grant !== 'owner') world = await setUp();
      const { owner, staff, ids } = world;
      if (grant !== 'owner') await world.grant(grant);
      if (first) await owner.call(...requestFor(first, ids));
      const entry = await lastEntry(owner);
      const { status, body } = await (grant === 'owner' ? owner : staff).call(
        ...requestFor(key, ids),
      );

      expect(status, `as ${grant}: ${JSON.stringify(body)}`).toBeLessThan(300);
      if (grant !== 'owner' && !grant.includes('payments')) expectNoAmounts(body, `as ${grant}`);
      expect((await lastEntry(owner)) !== entry, `logged, as ${grant}`).toBe(isChange);
      if (!isChange) continue;
      await world.grant([]);
      expectNoAmounts(await staff.all('/activity'), 'the activity log');
    }
  });
});
