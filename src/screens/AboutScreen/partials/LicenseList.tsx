import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';

import {Text} from '@components/atoms/Text';
import {RowPanel} from '@components/molecules/RowPanel';
import {joinDetails} from '@i18n/descriptions';
import {spacing} from '@theme/metrics';

const APACHE_LICENSE = 'Apache License 2.0';

const FONT_ASSETS = [
  {
    name: 'Inter',
    purpose: 'typeface',
    author: 'The Inter Project Authors',
    license: 'SIL Open Font License 1.1',
  },
  {
    name: 'Material Design Icons',
    purpose: 'icons',
    author: 'Pictogrammers',
    license: APACHE_LICENSE,
  },
] as const;

const RECOGNITION_ASSETS = [
  {
    name: 'Tesseract',
    purpose: 'recognition',
    author: 'Hewlett-Packard, Google',
    license: APACHE_LICENSE,
  },
  {
    name: 'Tesseract tessdata_fast',
    purpose: 'models',
    author: 'Google',
    license: APACHE_LICENSE,
  },
  {
    name: 'Tesseract4Android',
    purpose: 'recognition',
    author: 'Adaptech s.r.o., Robert Pösel',
    license: APACHE_LICENSE,
  },
  {
    name: 'Leptonica',
    purpose: 'images',
    author: 'Dan Bloomberg',
    license: 'BSD 2-Clause License',
  },
  {
    name: 'libjpeg',
    purpose: 'images',
    author: 'Independent JPEG Group',
    license: 'IJG License',
  },
  {
    name: 'libpng',
    purpose: 'images',
    author: 'The PNG Reference Library Authors',
    license: 'PNG Reference Library License 2',
  },
] as const;

/** iOS recognises text with the system's Vision framework. */
const BUNDLED_ASSETS =
  Platform.OS === 'ios' ? FONT_ASSETS : [...FONT_ASSETS, ...RECOGNITION_ASSETS];

export function LicenseList() {
  const {t} = useTranslation();
  return (
    <RowPanel>
      {BUNDLED_ASSETS.map(({name, purpose, author, license}) => (
        <View key={name} accessible tabIndex={0} style={styles.asset}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(t(`settings.licenses.${purpose}`), author)}
          </Text>
          <Text variant="caption">{license}</Text>
        </View>
      ))}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  asset: {
    gap: 2,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
  },
});
