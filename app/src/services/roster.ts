import type { Roster, RosterEntry } from '@fees/core/api/students';
import type { Api } from './http';

const digestsOf = (roster?: Roster): string | undefined =>
  roster?.parts.map(({ digest }) => digest).join('.');

/** The whole roster, of which the server sends only the parts that differ from `held`. */
export async function readRoster(api: Api, held?: Roster): Promise<Roster> {
  const digests = digestsOf(held);
  const answer = await api.get<Roster>('/roster', { held: digests });
  if (!held || !digests) return answer;
  if (digestsOf(answer) === digests) return held;

  const kept = [...held.items];
  const heldParts = new Map<string, RosterEntry[]>(
    held.parts.map(({ digest, size }) => [digest, kept.splice(0, size)]),
  );
  const sent = [...answer.items];
  const items = answer.parts.flatMap(
    ({ digest, size }) => heldParts.get(digest) ?? sent.splice(0, size),
  );
  return { ...answer, items };
}
