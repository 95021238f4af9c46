import { compareSamples, criticalT, intervalOfMeans, intervalOfShares } from '../../src/reports/statistics';

const shares = (hits, count) => Array.from({ length: count }, (_, index) => (index < hits ? 1 : 0));
const verdictOf = (...samples) => compareSamples(...samples, intervalOfMeans).verdict;

test.each([
  [9, 2.2622],
  [18, 2.1009],
  [30, 2.0423],
  [120, 1.9799],
])('Student’s t at %d degrees of freedom is %d', (freedom, tabled) => {
  expect(Math.abs(criticalT(freedom) - tabled)).toBeLessThan(0.0005);
});

test('Student’s sleep data gives its well-known Welch interval', () => {
  const first = [0.7, -1.6, -0.2, -1.2, -0.1, 3.4, 3.7, 0.8, 0, 2];
  const second = [1.9, 0.8, 1.1, 0.1, -0.1, 4.4, 5.5, 1.6, 4.6, 3.4];
  const { middle, margin } = intervalOfMeans(first, second);
  expect([middle - margin, middle + margin]).toEqual([expect.closeTo(-3.3655, 3), expect.closeTo(0.2055, 3)]);
  expect(verdictOf(first, second)).toBe('unclear');
});

test('none of ten against three of ten is not a clear difference, and against five it is', () => {
  expect(compareSamples(shares(0, 10), shares(3, 10), intervalOfShares).verdict).toBe('unclear');
  expect(compareSamples(shares(0, 10), shares(5, 10), intervalOfShares).verdict).toBe('less');
});

test('a group of nine gets no figure and no verdict', () => {
  expect(compareSamples(Array(9).fill(300), Array(50).fill(480), intervalOfMeans)).toEqual({
    verdict: 'tooFew',
    groups: [
      { count: 9, mean: null },
      { count: 50, mean: 480 },
    ],
  });
});

test('groups without any spread differ only when their values do', () => {
  expect(verdictOf(Array(10).fill(450), Array(30).fill(450))).toBe('unclear');
  expect(verdictOf(Array(10).fill(480), Array(30).fill(450))).toBe('more');
});
