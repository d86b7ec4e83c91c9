import { buildingName } from '@gyd/domain/i18n/phrases';
import type { BoardState } from '../../hooks/useBoard';
import { useWords } from '../../hooks/useWords';
import { chooseTerminal } from '../../stores/settings';
import { NothingYet } from '../flight/NothingYet';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { stripFor } from './noteStrips';

/** An empty list always says why, and offers the way to whatever it hides. */
export function NoRows({ state: { board, dataState, view, chosen, refresh } }: { state: BoardState }) {
  const words = useWords();
  const { t } = words;
  if (!board) return <NothingYet state={dataState} retry={refresh} />;

  const leads = view.notes.filter((note) => note.kind === 'elsewhere' || note.kind === 'offer');
  const elsewhere = leads.filter(({ kind }) => kind === 'elsewhere').map((note) => stripFor(note, words, chosen).text);
  const name = chosen && view.total > 0 ? buildingName(words, chosen) : null;
  const whySearched = name
    ? [t('note.notIn', { name }), ...elsewhere].join(' ')
    : leads.length > 0
      ? ''
      : t('board.noMatchHint');
  const whyNot = name ? t('board.noneIn', { name }) : t('board.noneYet');
  return (
    <EmptyState
      icon={view.searching ? 'search' : 'airplane-outline'}
      title={t('board.noMatch')}
      hint={view.searching ? whySearched : whyNot}
    >
      {leads.map((note) => {
        const label = t('note.showNamed', { name: buildingName(words, note.building) });
        return <Button key={note.kind + label} label={label} onPress={stripFor(note, words, chosen).action.run} />;
      })}
      {name && leads.length === 0 && <Button label={t('note.showAll')} onPress={() => chooseTerminal(null)} />}
    </EmptyState>
  );
}
