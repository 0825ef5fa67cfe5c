import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {Icon} from '@components/atoms/Icon';
import {LoadingIndicator} from '@components/atoms/LoadingIndicator';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {TextButton} from '@components/atoms/TextButton';
import {radii, shadows, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {PHONE_ASPECT_RATIO} from '../useImageSize';
import {MAX_IMAGE_COUNT, type ReadProgress} from '../useScreenshotReader';
import {ScannedImage} from './ScannedImage';

/** The image's share of the window's height. */
const IMAGE_HEIGHT_RATIO = 0.44;

interface ReadingProgressProps extends Partial<ReadProgress> {
  onCancel: () => void;
}

/** Shown behind the system picker, and then while each picked image is read. */
export function ReadingProgress({
  uris = [],
  imageIndex = 0,
  onCancel,
}: ReadingProgressProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const imageHeight = useWindowDimensions().height * IMAGE_HEIGHT_RATIO;
  const uri = uris[imageIndex];
  const position = {number: imageIndex + 1, total: uris.length};
  const phase = uri === undefined ? 'picking' : 'reading';
  const title =
    uris.length > 1
      ? t('screenshot.reading.progress', position)
      : t(`screenshot.${phase}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.container}>
      <View style={[styles.panel, {backgroundColor: colors.brand}]}>
        <View style={[styles.centered, {height: imageHeight}]}>
          {uri === undefined ? (
            <View
              style={[
                styles.centered,
                styles.placeholder,
                {backgroundColor: colors.brandOverlay},
              ]}>
              <Icon name="image-multiple" size={52} color="accent" />
            </View>
          ) : (
            <ScannedImage key={uri} uri={uri} maxHeight={imageHeight} />
          )}
        </View>
        {uris.length > 1 && (
          <ProgressBar
            label={title}
            value={position.number}
            maxValue={position.total}
          />
        )}
      </View>
      <View style={styles.caption}>
        <View style={styles.title}>
          <LoadingIndicator />
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </View>
        <Text color="textSecondary" isCentered>
          {t(`screenshot.${phase}.message`, {limit: MAX_IMAGE_COUNT})}
        </Text>
        <TextButton label={t('common.cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: 24},
  panel: {
    gap: 20,
    padding: 24,
    borderRadius: radii.panel,
    boxShadow: shadows.raised,
  },
  centered: {alignItems: 'center', justifyContent: 'center'},
  placeholder: {
    height: '100%',
    aspectRatio: PHONE_ASPECT_RATIO,
    borderRadius: radii.control,
  },
  caption: {alignItems: 'center', gap: spacing.gap},
  title: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
});
