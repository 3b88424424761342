interface Fault {
  code: string;
  /** Matches the error's code from SQLite or PostgreSQL, or its message where it has none. */
  sign: RegExp;
  message: string;
}

const FAULTS: Fault[] = [
  {
    code: 'database_full',
    sign: /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/,
    message:
      "The server's disk is full or cannot be written, so this was not saved. Tell whoever runs the server.",
  },
  {
    code: 'database_read_only',
    sign: /^(SQLITE_READONLY|25006$)/,
    message:
      "The server's database is read-only, so this was not saved. Tell whoever runs the server.",
  },
  {
    code: 'database_unavailable',
    sign: /^(SQLITE_(BUSY|IOERR)|57P0|08\w{3}$|53300$|ECONN|EPIPE$|Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/,
    message: 'The server cannot reach its database just now. Try again in a minute.',
  },
];

/** Why the database could not work, when the request itself was not at fault. */
export function databaseFault(error: Error & { code?: string }): Fault | undefined {
  return FAULTS.find(({ sign }) => sign.test(error.code ?? error.message));
}
