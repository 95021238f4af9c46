import { sumBy } from '../utils/collections';
import type { Comparison, Group } from './types';

export const MIN_GROUP_SIZE = 10;

/** The normal distribution holds 95% within this many standard deviations. */
const Z = 1.959964;

type Sample = readonly number[];

/** The 95% interval of the first sample's mean minus the second's. */
type IntervalMethod = (first: Sample, second: Sample) => { middle: number; margin: number };

const meanOf = (sample: Sample): number => sumBy(sample, (value) => value) / sample.length;

function varianceOfMean(sample: Sample): number {
  const mean = meanOf(sample);
  return sumBy(sample, (value) => (value - mean) ** 2) / (sample.length - 1) / sample.length;
}

/** Student's t for 95%, by its series in 1 / freedom. From 9 degrees of freedom on, it is within 0.0005. */
export const criticalT = (freedom: number): number =>
  Z +
  (Z ** 3 + Z) / (4 * freedom) +
  (5 * Z ** 5 + 16 * Z ** 3 + 3 * Z) / (96 * freedom ** 2) +
  (3 * Z ** 7 + 19 * Z ** 5 + 17 * Z ** 3 - 15 * Z) / (384 * freedom ** 3);

/** Welch's interval, which does not assume that the two samples vary alike. */
export const intervalOfMeans: IntervalMethod = (first, second) => {
  const [one, other] = [first, second].map(varianceOfMean);
  const variance = one + other;
  const freedom = variance ** 2 / (one ** 2 / (first.length - 1) + other ** 2 / (second.length - 1));
  return {
    middle: meanOf(first) - meanOf(second),
    margin: variance === 0 ? 0 : criticalT(freedom) * Math.sqrt(variance),
  };
};

/** Agresti and Caffo's interval for samples of 0 and 1. Adding one of each keeps it sound near "never" and "always". */
export const intervalOfShares: IntervalMethod = (first, second) => {
  const padded = [first, second].map((sample) => [...sample, 0, 1]);
  const variance = sumBy(padded, (sample) => (meanOf(sample) * (1 - meanOf(sample))) / sample.length);
  return { middle: meanOf(padded[0]) - meanOf(padded[1]), margin: Z * Math.sqrt(variance) };
};

const groupOf = (sample: Sample): Group => ({
  count: sample.length,
  mean: sample.length < MIN_GROUP_SIZE ? null : meanOf(sample),
});

export function compareSamples(first: Sample, second: Sample, intervalOf: IntervalMethod): Comparison {
  const groups: Comparison['groups'] = [groupOf(first), groupOf(second)];
  if (groups.some(({ mean }) => mean === null)) {
    return { groups, verdict: 'tooFew' };
  }
  const { middle, margin } = intervalOf(first, second);
  if (Math.abs(middle) <= margin) {
    return { groups, verdict: 'unclear' };
  }
  return { groups, verdict: middle > 0 ? 'more' : 'less' };
}
