import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '@components/atoms/Chip';
import {FieldError} from '@components/atoms/FieldError';
import {InlineInput} from '@components/atoms/InlineInput';
import {Text} from '@components/atoms/Text';
import {ChipScroller} from '@components/molecules/ChipScroller';
import {HeroPanel} from '@components/molecules/HeroPanel';
import {useCard} from '@hooks/useCard';
import {joinDetails} from '@i18n/descriptions';
import {spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {CategoryFields} from '../categoryFields';

const QUICK_PERCENTS = ['1', '2', '3', '5', '7', '10'];
const PLACEHOLDER = '0';

export function PercentField({cardId}: {cardId: string}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const card = useCard(cardId);
  const {control, setFocus} = useFormContext<CategoryFields>();
  const {field, fieldState} = useController({control, name: 'percent'});
  const errorMessage = fieldState.error?.message;

  return (
    <HeroPanel overline={joinDetails(t('categoryEdit.cashback'), card?.name)}>
      <View>
        {/* An invisible copy of the text positions the sign directly after it. */}
        <View aria-hidden style={styles.signRow}>
          <Text variant="display" numberOfLines={1} style={styles.invisible}>
            {field.value || PLACEHOLDER}
          </Text>
          {!field.value.includes('%') && (
            <Text variant="title" color="onBrand">
              %
            </Text>
          )}
        </View>
        <InlineInput
          ref={field.ref}
          label={t('common.percentage')}
          variant="display"
          color="onBrand"
          value={field.value}
          placeholder={PLACEHOLDER}
          placeholderTextColor={colors.onBrandSecondary}
          selectionColor={colors.onBrandSecondary}
          inputMode="decimal"
          enterKeyHint="next"
          inputAccessoryViewButtonLabel={t('common.next')}
          submitBehavior="submit"
          selectTextOnFocus
          onChangeText={field.onChange}
          onSubmitEditing={() => setFocus('name')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {errorMessage !== undefined && (
        <FieldError message={errorMessage} color="onBrandError" />
      )}
      <ChipScroller inset={spacing.hero}>
        {QUICK_PERCENTS.map(percent => (
          <Chip
            key={percent}
            label={`${percent}%`}
            surface="brand"
            isSelected={percent === field.value}
            onPress={() => field.onChange(percent)}
          />
        ))}
      </ChipScroller>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  signRow: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  invisible: {opacity: 0, letterSpacing: 0},
});
