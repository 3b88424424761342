// Loaded into a real server before its own code, to put that process at another date. The test
// moves the clock by writing a new offset, in milliseconds, to the file.
import { readFileSync } from 'node:fs';

const readOffset = () => Number(readFileSync(process.env.CLOCK_OFFSET_FILE, 'utf8'));
let offset = readOffset();
setInterval(() => (offset = readOffset()), 20).unref();

const realNow = Date.now;
Date.now = () => realNow() + offset;
