import { account } from './account';
import { auth } from './auth';
import { batches } from './batches';
import { common } from './common';
import { dashboard } from './dashboard';
import { demo } from './demo';
import { fees } from './fees';
import { imports } from './imports';
import { more } from './more';
import { outbox } from './outbox';
import { payments } from './payments';
import { plans } from './plans';
import { reminders } from './reminders';
import { students } from './students';

export const en = {
  account,
  auth,
  batches,
  common,
  dashboard,
  demo,
  fees,
  imports,
  more,
  outbox,
  payments,
  plans,
  reminders,
  students,
} as const;
