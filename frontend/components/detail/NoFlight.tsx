import { useWords } from '../../hooks/useWords';
import type { DataState } from '../../stores/dataState';
import { NothingYet } from '../flight/NothingYet';
import { openBoard } from '../navigation/links';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Stands in for a linked flight that is loading, out of reach, or does not exist. */
export function NoFlight({ state, retry }: { state: DataState; retry: () => unknown }) {
  const { t } = useWords();
  if (state.failure !== 'missing') return <NothingYet state={state} retry={retry} />;
  return (
    <EmptyState icon="airplane-outline" title={t('detail.notFound')} hint={t('detail.notFoundHint')}>
      <Button label={t('app.toBoard')} onPress={openBoard} />
    </EmptyState>
  );
}
