import {memo, useEffect, useRef} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';

import {ShowMoreButton} from '@components/molecules/ShowMoreButton';
import {TAB_SCROLL_PROPS} from '@components/templates/TabScreenLayout';
import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {spacing} from '@theme/metrics';
import {
  type ReferenceSection,
  useReferenceSections,
} from '../useReferenceSections';
import {ReferenceHeader, type ReferenceProps} from './ReferenceHeader';
import {ReferenceRow} from './ReferenceRow';
import {ReferenceSectionHeader} from './ReferenceSectionHeader';

export const ReferenceList = memo(function ReferenceList({
  query,
  result,
  onOpen,
}: ReferenceProps) {
  const listRef = useRef<SectionList<PurchaseKind, ReferenceSection>>(null);
  const {sections, showAllMerchants} = useReferenceSections(query, result);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({y: 0, animated: false});
  }, [query]);

  return (
    <SectionList
      ref={listRef}
      {...TAB_SCROLL_PROPS}
      sections={sections}
      keyExtractor={kind => kind.id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={5}
      ListHeaderComponent={
        <ReferenceHeader query={query} result={result} onOpen={onOpen} />
      }
      renderSectionHeader={({section}) => (
        <View style={styles.spaced}>
          <ReferenceSectionHeader section={section} />
        </View>
      )}
      renderItem={({item, index, section}) => (
        <ReferenceRow
          kind={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onPress={onOpen}
        />
      )}
      renderSectionFooter={({section: {hiddenCount = 0}}) => (
        <View style={styles.spaced}>
          <ShowMoreButton
            hiddenCount={hiddenCount}
            onPress={showAllMerchants}
          />
        </View>
      )}
    />
  );
});

const styles = StyleSheet.create({
  spaced: {paddingBottom: spacing.gap},
});
