import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  Keyboard,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useImageSize} from '../useImageSize';

const MAX_ZOOM_SCALE = 3;

/** 64 MB decoded. Android's resizing limits an image to 2,048 pixels, which blurs text. */
const MAX_FULL_SIZE_PIXEL_COUNT = 16_000_000;

interface ScreenshotViewerProps {
  uris: string[];
  onClose: () => void;
}

/** Shows one image at a time at the screen's width, which bounds memory. */
export function ScreenshotViewer({uris, onClose}: ScreenshotViewerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const uri = uris[index];
  const title = t('screenshot.viewer.title');

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            backgroundColor: colors.surfaceVariant,
          },
        ]}>
        <View style={styles.header}>
          <IconButton
            label={t('common.close')}
            icon="close"
            onPress={onClose}
          />
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </View>
        {uri !== undefined && (
          <ScrollableImage key={uri} uri={uri} label={title} />
        )}
        {uris.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              label={t('screenshot.viewer.previous')}
              icon="chevron-left"
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="rowTitle">
              {t('screenshot.viewer.position', {
                number: index + 1,
                total: uris.length,
              })}
            </Text>
            <IconButton
              label={t('screenshot.viewer.next')}
              icon="chevron-right"
              isDisabled={index === uris.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

function ScrollableImage({uri, label}: {uri: string; label: string}) {
  const {aspectRatio, pixelCount} = useImageSize(uri);
  return (
    <ScrollView
      tabIndex={0}
      maximumZoomScale={MAX_ZOOM_SCALE}
      contentContainerStyle={styles.content}>
      <Image
        accessible
        aria-label={label}
        source={{uri}}
        resizeMethod={
          pixelCount <= MAX_FULL_SIZE_PIXEL_COUNT ? 'none' : 'resize'
        }
        style={[styles.image, {aspectRatio}]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingTop: spacing.gap,
    paddingBottom: 8,
  },
  content: {flexGrow: 1, justifyContent: 'center'},
  image: {width: '100%'},
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingVertical: 8,
  },
});
