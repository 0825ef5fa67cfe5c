import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';

import {FieldError} from '@components/atoms/FieldError';
import {InlineInput} from '@components/atoms/InlineInput';
import {Panel} from '@components/atoms/Panel';
import {TextButton} from '@components/atoms/TextButton';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {mccCodeSchema} from '@domain/mcc/mccCode';
import {countMccChips} from '@domain/mcc/mccList';
import {MAX_MCC_CHIP_COUNT} from '@domain/userData/limits';
import {radii, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useMccField} from '../useMccField';
import {MccChips} from './MccChips';
import {MccMeaning} from './MccMeaning';

export function MccField() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {
    listField,
    textField,
    errorMessage,
    hasTypicalCodes,
    changeText,
    submitText,
    addTypicalCodes,
  } = useMccField();
  const chipCount = countMccChips(listField.value);
  const typedCode = mccCodeSchema.safeParse(textField.value.trim()).data;

  return (
    <>
      <SectionHeader
        title={t('categoryEdit.mcc.title', {
          chipCount,
          limit: MAX_MCC_CHIP_COUNT,
        })}
        accessory={
          hasTypicalCodes && (
            <TextButton
              label={t('categoryEdit.mcc.addTypical')}
              onPress={addTypicalCodes}
            />
          )
        }
      />
      <Panel style={styles.panel}>
        <InlineInput
          ref={textField.ref}
          label={t('categoryEdit.mcc.label')}
          placeholder={t('categoryEdit.mcc.placeholder')}
          value={textField.value}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType={
            Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation'
          }
          enterKeyHint="done"
          onChangeText={changeText}
          onSubmitEditing={submitText}
          onBlur={submitText}
          style={[
            styles.input,
            {borderColor: errorMessage ? colors.error : colors.outline},
          ]}
        />
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
        {typedCode !== undefined && (
          <MccMeaning range={{start: typedCode, end: typedCode}} />
        )}
        {chipCount > 0 && (
          <MccChips mccList={listField.value} onChange={listField.onChange} />
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 8, padding: spacing.gap},
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.gap,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
