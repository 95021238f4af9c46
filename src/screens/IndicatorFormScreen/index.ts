export { default } from './IndicatorFormScreen';
