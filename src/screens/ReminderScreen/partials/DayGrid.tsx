import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {Panel} from '@components/atoms/Panel';
import {Text} from '@components/atoms/Text';
import {OptionGrid} from '@components/molecules/OptionGrid';
import {spacing} from '@theme/metrics';

const DAYS_OF_MONTH = Array.from({length: 31}, (_, index) => index + 1);

/** In a narrower window, seven columns would be under 44 points each. */
const SEVEN_COLUMN_MIN_WIDTH = 366;

interface DayGridProps {
  selectedDay: number;
  onSelect: (day: number) => void;
}

export function DayGrid({selectedDay, onSelect}: DayGridProps) {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  return (
    <Panel style={styles.panel}>
      <OptionGrid
        values={DAYS_OF_MONTH}
        selectedValue={selectedDay}
        columnCount={width < SEVEN_COLUMN_MIN_WIDTH ? 6 : 7}
        getLabel={day => t('settings.reminder.day', {day})}
        renderContent={(day, color) => (
          <Text variant="rowTitle" color={color} maxFontSizeMultiplier={1.5}>
            {day}
          </Text>
        )}
        onSelect={onSelect}
      />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('settings.reminder.shortMonths')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 8, paddingTop: spacing.gap, paddingBottom: spacing.page},
  hint: {paddingHorizontal: spacing.page},
});
