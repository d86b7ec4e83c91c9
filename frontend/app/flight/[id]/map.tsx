export { MapScreen as default } from '../../../components/map/MapScreen';
export { CrashScreen as ErrorBoundary } from '../../../components/navigation/DeadEnds';
