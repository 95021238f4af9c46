import { StyleSheet } from 'react-native';
import { colors, layouts, spacing, typography } from '../../../constants/theme';
import { SHORTEST_TILE } from '../tile/styles';

/** The space on each side of a tile, which still counts as the tile when tapped. */
const CELL_MARGIN = 2;

export const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingHorizontal: 6, paddingVertical: 3 },
  weekday: { ...typography.caption, flex: 1, textAlign: 'center' },
  grid: { flexGrow: 1, paddingHorizontal: 6, paddingVertical: 1 },
  row: { flexGrow: 1, flexBasis: SHORTEST_TILE + 2 * CELL_MARGIN, flexDirection: 'row' },
  cell: { flex: 1, padding: CELL_MARGIN },
  outsideDay: { top: 2, left: 2, color: colors.faintText },
  outsideMark: { margin: CELL_MARGIN },
  streakSpan: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
    paddingHorizontal: spacing.small,
    paddingTop: spacing.tight,
  },
  key: { ...layouts.row, gap: spacing.tight, minHeight: 20 },
  swatch: { width: 11, height: 11, borderRadius: 3 },
  streakSwatch: { borderWidth: 2, borderColor: colors.error },
  markSwatch: { marginHorizontal: -2, transform: [{ scale: 0.8 }] },
});
