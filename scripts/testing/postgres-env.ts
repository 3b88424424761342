import { inject } from 'vitest';

// Set here and not in the global set-up, whose environment the SQLite tests would inherit.
process.env.TEST_DATABASE_URL = inject('databaseUrl');
