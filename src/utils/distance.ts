export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** Fifteen digits drop the binary noise of the product: 3.1 mi is 4.9889664 km. */
export const toKm = (distance: number, unit: DistanceUnit): number =>
  Number((distance * KM_PER_UNIT[unit]).toPrecision(15));

export const fromKm = (km: number, unit: DistanceUnit): number => km / KM_PER_UNIT[unit];
