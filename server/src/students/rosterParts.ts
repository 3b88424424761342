import { hash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import type { Roster, RosterEntry } from '@fees/core/api/students';

/** The digests travel in a URL, so a longer roster has longer parts rather than more. */
const USUAL_PARTS = 64;
const MOST_PARTS = 256;
const DIGEST_LENGTH = 12;

/** A part ends at a student whose id says so: adding or removing someone moves no other part. */
function split(everyone: RosterEntry[]): RosterEntry[][] {
  const usualSize = 2 ** Math.ceil(Math.log2(Math.max(1, everyone.length / USUAL_PARTS)));
  const parts: RosterEntry[][] = [[]];
  for (const student of everyone) {
    parts.at(-1)?.push(student);
    if (crc32(student.id) % usualSize === 0 && parts.length < MOST_PARTS) parts.push([]);
  }
  return parts.filter((part) => part.length > 0);
}

/** Parts are known by their content, so whatever changed a student, their part is sent again. */
export function withoutHeldParts(everyone: RosterEntry[], held = ''): Roster {
  const heldDigests = new Set(held.split('.'));
  const parts = split(everyone).map((students) => ({
    students,
    digest: hash('sha256', JSON.stringify(students), 'base64url').slice(0, DIGEST_LENGTH),
  }));
  return {
    items: parts.flatMap(({ digest, students }) => (heldDigests.has(digest) ? [] : students)),
    nextCursor: null,
    parts: parts.map(({ digest, students }) => ({ digest, size: students.length })),
  };
}
