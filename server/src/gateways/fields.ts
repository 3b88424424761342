import { mapValues } from 'lodash-es';

const PLACEHOLDER = /\{(\w+)\}/g;

export type Values = Record<string, string>;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export const placeholdersIn = (text: string): string[] =>
  [...text.matchAll(PLACEHOLDER)].map(([, name = '']) => name);

/** Every string in a tree of JSON. */
export function stringsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return isObject(value) ? Object.values(value).flatMap(stringsIn) : [];
}

/** In one pass, so that a placeholder inside someone's name stays as it is. */
export const fillText = (text: string, values: Values): string =>
  text.replace(PLACEHOLDER, (_whole, name: string) => values[name] ?? '');

/** `{"forEachVariable": shape}` becomes a list: `shape` once for each of `variables`. */
export function fillTree(tree: unknown, values: Values, variables: string[]): unknown {
  if (typeof tree === 'string') return fillText(tree, values);
  if (Array.isArray(tree)) return tree.map((item) => fillTree(item, values, variables));
  if (!isObject(tree)) return tree;
  if (!('forEachVariable' in tree))
    return mapValues(tree, (item) => fillTree(item, values, variables));
  // WhatsApp refuses an empty variable.
  return variables.map((name) =>
    fillTree(tree.forEachVariable, { ...values, name, value: values[name] || '-' }, []),
  );
}

/** All that a dotted path leads to. `*` stands for each item of a list. */
export function valuesAt(tree: unknown, path: string): unknown[] {
  if (isObject(tree) && Object.hasOwn(tree, path)) return [tree[path]];
  return path
    .split('.')
    .reduce<unknown[]>(
      (found, step) =>
        found
          .filter(isObject)
          .flatMap((node) => (step === '*' ? Object.values(node) : [node[step]])),
      [tree],
    );
}

export function textAt(tree: unknown, path: string | undefined): string | undefined {
  const [found] = path ? valuesAt(tree, path) : [];
  return (typeof found === 'string' && found) || typeof found === 'number'
    ? String(found)
    : undefined;
}
