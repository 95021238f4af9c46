export { default } from './IndicatorsScreen';
