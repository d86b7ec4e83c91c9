export { FollowsScreen as default } from '../../components/follows/FollowsScreen';
export { CrashScreen as ErrorBoundary } from '../../components/navigation/DeadEnds';
