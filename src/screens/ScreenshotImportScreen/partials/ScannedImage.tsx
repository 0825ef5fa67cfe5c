import {Image, StyleSheet, View} from 'react-native';

import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {PHONE_ASPECT_RATIO, useImageSize} from '../useImageSize';
import {ScanLine} from './ScanLine';

const MAX_WIDTH = 240;

interface ScannedImageProps {
  uri: string;
  maxHeight: number;
}

/** The image being read. One taller than a phone screen is cropped. */
export function ScannedImage({uri, maxHeight}: ScannedImageProps) {
  const {colors} = useTheme();
  const aspectRatio = Math.max(
    useImageSize(uri).aspectRatio,
    PHONE_ASPECT_RATIO,
  );
  const height = Math.min(maxHeight, MAX_WIDTH / aspectRatio);
  return (
    <View style={[styles.frame, {backgroundColor: colors.brandOverlay}]}>
      <Image
        source={{uri}}
        resizeMethod="resize"
        style={{width: height * aspectRatio, height}}
      />
      <ScanLine imageHeight={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radii.control, overflow: 'hidden'},
});
