import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {DataSummary} from '@domain/backup/summarizeImport';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Text} from '../../atoms/Text';

/** Two tiles fit a dialog on a 320-point screen, and stack when text is larger. */
const MIN_TILE_WIDTH = 112;

const COLORS_BY_SOURCE = {
  current: {background: 'surfaceVariant', foreground: 'textSecondary'},
  file: {background: 'accentContainer', foreground: 'onAccentContainer'},
} as const;

interface DataSummaryTileProps {
  source: keyof typeof COLORS_BY_SOURCE;
  summary: DataSummary;
}

export function DataSummaryTile({source, summary}: DataSummaryTileProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {background, foreground} = COLORS_BY_SOURCE[source];
  const {lastMonth} = summary;
  return (
    <View
      accessible
      style={[
        styles.tile,
        {
          flexBasis: MIN_TILE_WIDTH * fontScale,
          backgroundColor: colors[background],
        },
      ]}>
      <Text variant="caption" color={foreground}>
        {t(`backup.import.${source}`)}
      </Text>
      <View>
        {(['cardCount', 'categoryCount', 'merchantCount'] as const).map(
          field => (
            <Text key={field} variant="caption" style={styles.count}>
              {t(`backup.${field}`, {count: summary[field]})}
            </Text>
          ),
        )}
      </View>
      {lastMonth !== null && (
        <Text variant="small" color={foreground}>
          {t('backup.import.lastMonth', {
            month: lastMonth,
            year: dayjs(lastMonth).year(),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 4,
    paddingVertical: 12,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: radii.control,
  },
  count: {fontWeight: '600', lineHeight: 20},
});
