import { useWords } from '../../hooks/useWords';
import type { Failure } from '../../services/api/transport';
import { NothingYet } from '../flight/FreshnessBanner';
import { openBoard } from '../navigation/links';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Stands in for a linked flight that is loading, out of reach, or does not exist. */
export function NoFlight({ failure, retry }: { failure: Failure | undefined; retry: () => unknown }) {
  const { t } = useWords();
  if (failure !== 'missing') return <NothingYet failure={failure} retry={retry} />;
  return (
    <EmptyState icon="airplane-outline" title={t('detail.notFound')} hint={t('detail.notFoundHint')}>
      <Button label={t('app.toBoard')} onPress={openBoard} />
    </EmptyState>
  );
}
