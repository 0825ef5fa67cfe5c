import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CardSurface} from '@components/atoms/CardSurface';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {CARD_COLORS} from '@domain/card/cardColors';
import type {CardFormValues} from '@domain/card/parseCardForm';
import {pickTextColor} from '@theme/contrast';
import {radii, sizes} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

export function ColorField({control}: {control: Control<CardFormValues>}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {field} = useController({control, name: 'color'});
  return (
    <>
      <SectionHeader title={t('cards.edit.color')} />
      <View
        role="radiogroup"
        aria-label={t('cards.edit.color')}
        style={styles.palette}>
        {CARD_COLORS.map(color => {
          const isSelected = color === field.value;
          return (
            <Touchable
              key={color}
              role="radio"
              label={t(`cards.colors.${color}`)}
              aria-checked={isSelected}
              onPress={() => field.onChange(color)}
              style={styles.cell}>
              <View
                style={[
                  styles.ring,
                  isSelected && {borderColor: colors.primary},
                ]}>
                <CardSurface
                  color={color}
                  patternRadius={0}
                  style={styles.swatch}>
                  {isSelected && (
                    <Icon name="check" style={{color: pickTextColor(color)}} />
                  )}
                </CardSurface>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  palette: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
    marginHorizontal: -10,
  },
  cell: {width: '14.28%', alignItems: 'center'},
  ring: {
    width: sizes.touchTarget + 2,
    height: sizes.touchTarget + 2,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
