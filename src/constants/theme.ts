import type { TextStyle, ViewStyle } from 'react-native';
import type { Band } from '../sleep/bands';
import type { WorkoutState } from '../workouts/types';

export const colors = {
  background: '#121212',
  card: '#1E1E1E',
  raised: '#2C2C2C',
  divider: '#3A3A3A',
  hairline: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  clear: 'transparent',
  text: '#FFFFFF',
  secondaryText: '#AAAAAA',
  faintText: '#8C8C8C',
  /** For a hint that carries no information of its own. */
  ghost: '#555555',
  accent: '#007AFF',
  /** Under white text. */
  accentFill: '#0A6CE0',
  /** As text or an icon on a dark ground. */
  accentText: '#4DA3FF',
  accentTint: '#10243B',
  accentVeil: 'rgba(0, 122, 255, 0.3)',
  done: '#22C55E',
  warning: '#F2A93B',
  error: '#FF6B6B',
  /** Under white text. */
  errorFill: '#C4302F',
  errorTint: '#341A1A',
  star: '#FFC107',
} as const;

export const bandColors: Record<Band, { fill: string; text: string }> = {
  red: { fill: '#C4302F', text: colors.text },
  amber: { fill: '#F2A93B', text: colors.background },
  light: { fill: '#CFE0E6', text: colors.background },
  teal: { fill: '#1FAE9F', text: colors.background },
};

export const workoutStateColors: Record<WorkoutState, string> = {
  done: colors.done,
  planned: colors.accentText,
  missed: colors.warning,
};

export const radii = { tile: 10, field: 14, card: 16, sheet: 20, capsule: 28 } as const;

export const spacing = { tight: 4, small: 8, medium: 12, gutter: 16, large: 24 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const HEADER_HEIGHT = 56;

export const PRESSED_OPACITY = 0.6;

/** Under whatever floats above a screen. */
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.6)';

/** Content keeps a phone's proportions on a tablet. */
const MAX_CONTENT_WIDTH = 720;

/** How far system text size may enlarge text in parts of a fixed size: tiles, tabs, chart labels. */
export const COMPACT_FONT_SCALE = 1.2;

export const typography = {
  screenTitle: { color: colors.text, fontSize: 26, fontWeight: '700' },
  title: { color: colors.text, fontSize: 19, fontWeight: '700' },
  heading: { color: colors.text, fontSize: 16, fontWeight: '700' },
  body: { color: colors.text, fontSize: 16 },
  label: { color: colors.text, fontSize: 14, fontWeight: '600' },
  detail: { color: colors.secondaryText, fontSize: 14 },
  caption: { color: colors.secondaryText, fontSize: 12 },
} as const satisfies Record<string, TextStyle>;

const surface = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline } as const;

export const surfaces = {
  card: { ...surface, borderRadius: radii.card },
  field: { ...surface, borderRadius: radii.field, minHeight: 52 },
} as const satisfies Record<string, ViewStyle>;

export const layouts = {
  row: { flexDirection: 'row', alignItems: 'center' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
} as const satisfies Record<string, ViewStyle>;
