import { StyleSheet } from 'react-native';
import { bandColors, colors, layouts, radii } from '../../../constants/theme';
import type { TileTone } from './tileOf';

export const toneColors: Record<TileTone, { fill: string; text: string }> = {
  ...bandColors,
  trained: { fill: colors.accentFill, text: colors.text },
  plain: { fill: colors.card, text: colors.text },
};

export const toneFills = StyleSheet.create(
  Object.fromEntries(Object.entries(toneColors).map(([tone, { fill }]) => [tone, { backgroundColor: fill }])),
);

export const SHORTEST_TILE = 54;
const MARK = 20;

export const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', minHeight: SHORTEST_TILE, padding: 2, borderRadius: radii.tile },
  today: {
    borderRadius: 13,
    overflow: 'hidden',
    backgroundColor: colors.accentFill,
    color: colors.text,
    fontWeight: '700',
  },
  todayOnAccent: { backgroundColor: colors.text, color: colors.accentFill },
  plus: { position: 'absolute', alignSelf: 'center', top: '48%' },
  mark: { ...layouts.centered, width: MARK, height: MARK, borderRadius: MARK / 2 },
  plannedMark: { borderWidth: 1, borderStyle: 'dashed' },
  strike: { position: 'absolute', width: MARK, height: 1.5, transform: [{ rotate: '-45deg' }] },
  count: {
    position: 'absolute',
    right: -2,
    bottom: -5,
    minWidth: 11,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.divider,
    color: colors.text,
    fontSize: 9,
    fontWeight: '700',
    textAlign: 'center',
  },
  streak: {
    ...layouts.cover,
    margin: -1,
    borderWidth: 2,
    borderRadius: radii.tile + 3,
    borderColor: colors.error,
    pointerEvents: 'none',
  },
});

const date = { alignSelf: 'flex-start', minWidth: 18, paddingVertical: 2, fontSize: 12, textAlign: 'center' } as const;
const mark = { position: 'absolute', top: 2, right: 1 } as const;
const ratingStep = { position: 'absolute', right: 0, bottom: 17, fontSize: 11 } as const;
const bold = (fontSize: number) => ({ fontSize, fontWeight: '700' }) as const;

export const roomStyles = {
  narrow: StyleSheet.create({
    date,
    mark,
    duration: { marginRight: -2, paddingBottom: 1, fontSize: 9.5 },
    hours: bold(13.5),
    longHours: bold(10.5),
    ratingStep: { ...ratingStep, bottom: 15, fontSize: 10 },
  }),
  regular: StyleSheet.create({
    date,
    mark,
    duration: { marginRight: -2, paddingLeft: 2, paddingBottom: 1, fontSize: 11 },
    hours: bold(15),
    longHours: bold(11.5),
    ratingStep,
  }),
  wide: StyleSheet.create({
    date: { ...date, minWidth: 26, margin: 4, paddingVertical: 4, fontSize: 15 },
    mark: { ...mark, top: 9, right: 9, transform: [{ scale: 1.4 }] },
    duration: { paddingLeft: 8, paddingBottom: 6, fontSize: 15 },
    hours: bold(22),
    longHours: bold(20),
    ratingStep: { ...ratingStep, right: 6, bottom: 8, fontSize: 16 },
  }),
};
