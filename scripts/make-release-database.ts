// Writes the small database that later releases must open: `npm run release-database`.
// Run it before a release. Once a release is out, its file must never change.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { addCharge, waiveDue } from '@fees/core/ledger/entries';
import { buildApp } from '../server/src/app';
import { readConfig } from '../server/src/config';
import { DemoWorld } from '../server/src/demo/world';
import { changeInstitute } from '../server/src/institutes/change';
import { changeLedger } from '../server/src/ledger/change';
import { openDatabase } from '../server/src/operator/database';
import { sqliteFile } from '../server/src/operator/files';
import { snapshot } from '../server/src/operator/snapshot';
import { ROUTES } from '../server/src/routes';
import { createOwner } from './api-client';
import { ROOT } from './shell.js';

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const target = join(ROOT, `server/src/db/releases/${version}.sqlite`);
const config = readConfig({ DATA_DIR: mkdtempSync(join(tmpdir(), 'fees-release-')) });
const log = pino({ level: 'warn' });
const db = await openDatabase(config, log);
const world = new DemoWorld(db, config, log);
const app = await buildApp(world.services, ROUTES);
const url = await app.listen({ host: '127.0.0.1', port: 0 });

// The entries below are those whose totals `releases.test.ts` works out.
await world.reset('2027-03-01T02:30:00.000Z');
const owner = await createOwner(url, {}, { email: 'sample@example.com' });
const monthly = await owner.addPlan();
const instalments = [
  { monthOffset: 0, amount: 1_200_000 },
  { monthOffset: 1, amount: 1_800_000 },
];
const course = await owner.addPlan({
  name: 'Course',
  frequency: 'one_time',
  amount: 3_000_000,
  lateFee: 0,
  instalments,
});
const partPayer = await owner.addStudent(monthly.id, {
  name: 'Sample part payer',
});
const advance = await owner.addStudent(monthly.id, { name: 'नमूना अग्रिम' });
const waived = await owner.addStudent(monthly.id, { name: 'Sample waiver' });
const onCourse = await owner.addStudent(course.id, { name: 'Sample course', discount: 200_000 });

await world.moveTo('2027-03-03T06:30:00.000Z');
await owner.pay(partPayer.id, 100_050, '2027-03-03');
await owner.pay(advance.id, 500_000, '2027-03-03', { method: 'upi', reference: 'SAMPLE-1' });
await owner.post(`/students/${advance.id}/refunds`, {
  amount: 50_000,
  refundedOn: '2027-03-03',
  method: 'cash',
});
await owner.pay(onCourse.id, 1_200_000, '2027-03-03');
await owner.delete(`/payments/${(await owner.pay(waived.id, 70_000, '2027-03-03')).id}`);
await owner.post(`/students/${partPayer.id}/notes`, { text: 'A sample note.' });
await changeInstitute(world.services, owner.instituteId, null, async (change) => {
  const books = { id: 'books', label: 'Books', amount: 35_000, dueDate: '2027-03-25' };
  await changeLedger(change, partPayer.id, (ledger) => addCharge(ledger, books, change.today));
  await changeLedger(change, waived.id, (ledger) => {
    const march = ledger.dues.filter((due) => due.dueDate === '2027-03-05');
    for (const due of march) waiveDue(ledger, due, change.today);
  });
});
await world.moveTo('2027-03-20T06:30:00.000Z');

await app.close();
await db.destroy();
await snapshot(sqliteFile(config), target);
rmSync(config.DATA_DIR, { recursive: true });
console.log(`Wrote ${target}`);
