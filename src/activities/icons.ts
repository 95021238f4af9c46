import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { BUILTIN_TYPES } from './builtins';

export type ActivityIcon = keyof typeof glyphs;

const EXTRA_ICONS = [
  'star-outline',
  'heart-outline',
  'arm-flex',
  'trophy-outline',
  'flag-checkered',
  'timer-outline',
  'dog-side',
  'baby-carriage',
  'shovel',
  'broom',
  'pine-tree',
  'tent',
  'fish',
  'hot-tub',
  'snowflake',
  'white-balance-sunny',
  'parachute',
  'scooter',
  'billiards',
  'music',
] as const satisfies ActivityIcon[];

/** An icon that no built-in type lends its name to. */
export type ExtraIcon = (typeof EXTRA_ICONS)[number];

/** A backup can name an icon that this version's font lacks. */
export const drawableIcon = (name = ''): ActivityIcon =>
  Object.hasOwn(glyphs, name) ? (name as ActivityIcon) : EXTRA_ICONS[0];

/** What the icon picker offers. */
export const ICON_CHOICES: readonly ActivityIcon[] = [
  ...new Set([...EXTRA_ICONS, ...BUILTIN_TYPES.map((type) => drawableIcon(type.icon))]),
];
