export { default as BarRow } from './BarRow';
export { default as ColumnChart } from './ColumnChart';
export { default as LineChart } from './LineChart';
export { type Box, boxesPath, nearestIndex, type Point } from './paths';
export { default as Plot } from './Plot';
export { dayScale, dayWidth } from './scales';
export { default as Sparkline } from './Sparkline';
