export { NoSuchPage as default } from '../components/navigation/DeadEnds';
