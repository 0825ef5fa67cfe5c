import type {Match} from '@domain/ranking/match';
import {MatchRow} from './MatchRow';
import {RowPanel} from './RowPanel';
import {SectionHeader} from './SectionHeader';

interface MatchSectionProps {
  title: string;
  matches: Match[];
  onPress: (match: Match) => void;
}

/** A titled panel of ranked cards. Renders nothing without `matches`. */
export function MatchSection({title, matches, onPress}: MatchSectionProps) {
  if (matches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <RowPanel>
        {matches.map(match => (
          <MatchRow key={match.category.id} match={match} onPress={onPress} />
        ))}
      </RowPanel>
    </>
  );
}
