import type { ErrorBoundaryProps } from 'expo-router';
import { useWords } from '../../hooks/useWords';
import { SystemPalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { openBoard } from './links';
import { Screen } from './Screen';

/** Takes the place of a screen that threw. The root's own stands outside the root's palette, so it brings one. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useWords();
  const startOver = () => {
    openBoard();
    void retry();
  };
  return (
    <SystemPalette>
      <Screen>
        <EmptyState icon="construct-outline" title={t('crash.title')} hint={t('crash.hint')}>
          <Button label={t('app.toBoard')} onPress={startOver} />
          <Button outlined label={t('app.retry')} onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </SystemPalette>
  );
}

export function NoSuchPage() {
  const { t } = useWords();
  return (
    <Screen>
      <EmptyState icon="compass-outline" title={t('crash.noPage')}>
        <Button label={t('app.toBoard')} onPress={openBoard} />
      </EmptyState>
    </Screen>
  );
}
