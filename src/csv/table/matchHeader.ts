import { nameKey } from '../nameKey';
import type { Column, Layout } from './types';

/** Where each name stands in a header. */
export type HeaderIndex = ReadonlyMap<string, number>;

export type Positions = [Column, number][];

export function indexHeader(header: readonly string[]): HeaderIndex {
  const index = new Map<string, number>();
  header.forEach((name, position) => {
    const key = nameKey(name);
    index.set(index.has(key) ? `${key}1` : key, position);
  });
  return index;
}

const findName = (index: HeaderIndex, names: readonly string[]): number | undefined =>
  names.map((name) => index.get(nameKey(name))).find((position) => position !== undefined);

export const hasAnyName = (index: HeaderIndex, names: readonly string[]): boolean =>
  findName(index, names) !== undefined;

/** The preferred name of the first required column that the header lacks. */
export const findMissingColumn = (index: HeaderIndex, { required }: Layout): string | undefined =>
  Object.values(required).find((names) => !hasAnyName(index, names))?.[0];

export const locateColumns = (index: HeaderIndex, { required, optional }: Layout): Positions =>
  Object.entries({ ...required, ...optional }).flatMap(([column, names]): Positions => {
    const position = findName(index, names);
    return position === undefined ? [] : [[column as Column, position]];
  });
