#!/usr/bin/env node
import { runCommandLine } from './operator/commandLine';
import { COMMANDS } from './operator/commands';

await runCommandLine(COMMANDS);
