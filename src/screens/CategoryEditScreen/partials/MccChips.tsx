import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import type {MccRange} from '@domain/mcc/mccCode';
import {formatMccRange, type MccList} from '@domain/mcc/mccList';
import {radii, sizes} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {MccMeaning} from './MccMeaning';

interface MccChipsProps {
  mccList: MccList;
  onChange: (mccList: MccList) => void;
}

/** One chip per code or range. Pressing a chip shows what it means. */
export const MccChips = memo(function MccChips({
  mccList,
  onChange,
}: MccChipsProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const chips = listChips(mccList);
  const selectedChip = chips.find(({label}) => label === selectedLabel);

  function removeChip(label: string) {
    onChange({
      mccCodes: mccList.mccCodes.filter(code => code !== label),
      mccRanges: mccList.mccRanges.filter(
        range => formatMccRange(range) !== label,
      ),
    });
  }

  return (
    <>
      <View style={styles.chips}>
        {chips.map(({label}) => {
          const isSelected = label === selectedLabel;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <View key={label} style={styles.chip}>
              <View
                style={[
                  styles.pill,
                  {
                    backgroundColor: isSelected
                      ? colors.primary
                      : colors.surfaceVariant,
                  },
                ]}
              />
              <Touchable
                label={label}
                aria-expanded={isSelected}
                onPress={() => setSelectedLabel(isSelected ? null : label)}
                style={styles.code}>
                <Text variant="label" color={color} style={styles.codeText}>
                  {label}
                </Text>
              </Touchable>
              <IconButton
                label={t('categoryEdit.mcc.remove', {code: label})}
                icon="close"
                size={16}
                color={color}
                onPress={() => removeChip(label)}
              />
            </View>
          );
        })}
      </View>
      {selectedChip ? (
        <MccMeaning range={selectedChip.range} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('categoryEdit.mcc.hint')}
        </Text>
      )}
    </>
  );
});

function listChips({
  mccCodes,
  mccRanges,
}: MccList): {label: string; range: MccRange}[] {
  return [
    ...mccCodes.map(code => ({label: code, range: {start: code, end: code}})),
    ...mccRanges.map(range => ({label: formatMccRange(range), range})),
  ].sort(
    (first, second) => Number(first.range.start) - Number(second.range.start),
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 2},
  chip: {flexDirection: 'row'},
  // The pill is drawn smaller than the two touch targets over it.
  pill: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 4,
    borderRadius: radii.pill,
  },
  code: {
    zIndex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: -8,
    paddingLeft: 12,
  },
  codeText: {fontVariant: ['tabular-nums']},
});
