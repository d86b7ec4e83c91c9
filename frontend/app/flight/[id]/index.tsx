export { DetailScreen as default } from '../../../components/detail/DetailScreen';
export { CrashScreen as ErrorBoundary } from '../../../components/navigation/DeadEnds';
