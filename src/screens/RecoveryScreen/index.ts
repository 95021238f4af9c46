export { default } from './RecoveryScreen';
