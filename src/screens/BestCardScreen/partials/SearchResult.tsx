import {memo, useEffect, useRef} from 'react';
import {ScrollView} from 'react-native';

import {Column} from '@components/atoms/Column';
import {TAB_SCROLL_PROPS} from '@components/templates/TabScreenLayout';
import {CodeCompletions} from './CodeCompletions';
import {RankedCards, type RankedCardsProps} from './RankedCards';

export const SearchResult = memo(function SearchResult({
  query,
  ranking,
  onSelect,
}: RankedCardsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isIncomplete = ranking.targets.length === 0 && !ranking.isUnrecognized;

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [query]);

  return (
    <ScrollView ref={scrollRef} {...TAB_SCROLL_PROPS}>
      <Column>
        {isIncomplete ? (
          <CodeCompletions query={query} onSelect={onSelect} />
        ) : (
          <RankedCards query={query} ranking={ranking} onSelect={onSelect} />
        )}
      </Column>
    </ScrollView>
  );
});
