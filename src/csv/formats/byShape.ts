import type { Layout } from '../table/types';

export const ANYTHING = /^/;
export const NOTHING = /^\s*$/;
export const DATE_AND_TIME = /^\s*\d+[-./]\d+[-./]\d+,?[\sT]\d+(:\d\d){1,2}\D*$/;
export const FIGURE = /^\s*(\d[\d.,\s]*|--\s*)$/;

/** For an app that translates its headers and keeps their order: each leading column's English name and look. */
export const byShape =
  (shape: Record<string, RegExp>): Layout['translate'] =>
  (_header, firstRow) =>
    Object.values(shape).every((look, position) => look.test(firstRow[position] ?? '')) ? Object.keys(shape) : null;
