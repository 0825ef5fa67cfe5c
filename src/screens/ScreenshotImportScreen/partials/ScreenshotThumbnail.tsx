import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {useOverlay} from '@hooks/useOverlay';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {ScreenshotViewer} from './ScreenshotViewer';

/** The first of `uris`, which opens the viewer for all of them. */
export function ScreenshotThumbnail({uris}: {uris: string[]}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {overlay, openOverlay, closeOverlay} = useOverlay<'viewer'>();
  return (
    <View>
      <Touchable
        label={t('screenshot.viewer.open')}
        onPress={() => openOverlay('viewer')}>
        <Image
          source={{uri: uris[0]}}
          resizeMethod="resize"
          style={[styles.image, {borderColor: colors.surfaceVariant}]}
        />
        <View style={[styles.badge, {backgroundColor: colors.primary}]}>
          <Icon name="magnify-plus-outline" size={16} color="onPrimary" />
          {uris.length > 1 && (
            <Text variant="small" color="onPrimary" style={styles.count}>
              {uris.length}
            </Text>
          )}
        </View>
      </Touchable>
      {overlay && <ScreenshotViewer uris={uris} onClose={closeOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  image: {width: 48, height: 96, borderWidth: 1, borderRadius: 8},
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: radii.pill,
  },
  count: {marginHorizontal: 2, fontWeight: '700'},
});
