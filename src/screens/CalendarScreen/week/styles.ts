import { StyleSheet } from 'react-native';
import { colors, layouts, radii, spacing, surfaces, typography } from '../../../constants/theme';

const TILE_WIDTH = 54;
const ROW_PADDING = 10;

export const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: 14, paddingTop: 2 },
  totals: {
    ...surfaces.card,
    ...layouts.wrappingRow,
    justifyContent: 'space-between',
    margin: 2,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 2,
    marginLeft: TILE_WIDTH + ROW_PADDING,
    marginRight: ROW_PADDING,
  },
  axisTime: { ...typography.caption, fontSize: 11 },
  day: { padding: 2 },
  row: { flexDirection: 'row', borderRadius: radii.tile, backgroundColor: colors.card },
  tile: { width: TILE_WIDTH, minHeight: 58 },
  entries: {
    flex: 1,
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.tight,
  },
  firstLine: { ...layouts.row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.small },
  weekday: { ...typography.label, fontSize: 13 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.raised },
  bar: { flex: 1, minWidth: 4, borderRadius: 3 },
  workout: { ...layouts.row, gap: spacing.tight },
  workoutTitle: { ...typography.detail, flex: 1, minWidth: 0, color: colors.text, fontSize: 13 },
});
