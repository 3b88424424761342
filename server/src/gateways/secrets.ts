import { escapeRegExp, sortBy, uniq } from 'lodash-es';
import { placeholdersIn } from './fields';
import type { ChannelSettings } from './settings';

const LONGEST_REASON = 200;
const SHORTEST_SECRET = 4;
/** Fields whose values are ordinary words, which an error may well use. */
const PLAIN_FIELDS = /^(type|messaging_product|channel|charset|content-type|accept)$/i;

function fixedValues(tree: unknown): string[] {
  if (typeof tree === 'number') return [String(tree)];
  if (typeof tree === 'string') return [tree, ...tree.split(/[\s:]+|\{\w+\}/)];
  return Object.entries(tree ?? {}).flatMap(([name, value]) =>
    PLAIN_FIELDS.test(name) ? [] : fixedValues(value),
  );
}

/** We cannot tell which of a request's fixed values is the password, so all of them count. */
export function secretsOf({ url, headers, query, form, json }: ChannelSettings): string[] {
  const { username, password, pathname, searchParams } = new URL(url);
  const inUrl = [username, password, ...pathname.split('/'), ...searchParams.values()];
  return [...inUrl, ...fixedValues([headers, query, form, json])].filter(
    (value) => value.length >= SHORTEST_SECRET && placeholdersIn(value).length === 0,
  );
}

/** A short word, such as `send` in the address, is left alone inside a longer one. */
const patternOf = (secret: string): RegExp =>
  new RegExp(/^[a-z]{1,7}$/i.test(secret) ? `\\b${secret}\\b` : escapeRegExp(secret), 'gi');

/** A gateway's own words, made fit for the owner's log: it may have echoed our request. */
export function safeReason(text: string, secrets: string[]): string {
  const spellings = secrets.flatMap((secret) => [
    secret,
    encodeURIComponent(secret),
    new URLSearchParams({ '': secret }).toString().slice(1),
    JSON.stringify(secret).slice(1, -1),
  ]);
  const longestFirst = sortBy(uniq(spellings), (secret) => -secret.length);
  const hidden = longestFirst.reduce((rest, secret) => rest.replace(patternOf(secret), '…'), text);
  return hidden
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, LONGEST_REASON);
}
