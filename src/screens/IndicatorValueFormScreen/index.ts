export { default } from './IndicatorValueFormScreen';
