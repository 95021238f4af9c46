export { default } from './IndicatorScreen';
