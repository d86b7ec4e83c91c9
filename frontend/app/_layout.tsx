import { AppFrame } from '../components/navigation/AppFrame';
import { SystemPalette } from '../theme/usePalette';

export { CrashScreen as ErrorBoundary } from '../components/navigation/DeadEnds';

/** A flight opened by a link or a notification has the board behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <SystemPalette>
      <AppFrame />
    </SystemPalette>
  );
}
