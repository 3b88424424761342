import type { Logger } from 'pino';
import type { Notify } from './alerts/notify';
import type { CodeSender } from './auth/codes';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/schema';
import type { Gateway } from './gateways/gateway';

/** All that the server takes from the world. The demo and the tests hand in their own. */
export interface Services {
  db: Db;
  clock: Clock;
  config: Config;
  log: Logger;
  gateway: Gateway;
  codes: CodeSender;
  notify: Notify;
  demo: boolean;
}
