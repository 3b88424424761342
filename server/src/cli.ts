#!/usr/bin/env node
import { runCommand } from './operator/commandLine';

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A connection that was refused at several addresses has no message of its own.
  const cause = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause ? `${error.message} ${explain(cause)}`.trim() : error.message;
}

try {
  await runCommand(process.argv.slice(2), process.env);
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
