export { BoardScreen as default } from '../../components/board/BoardScreen';
export { CrashScreen as ErrorBoundary } from '../../components/navigation/DeadEnds';
