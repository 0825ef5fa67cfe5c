import {StyleSheet, View} from 'react-native';

import {CardSurface} from '@components/atoms/CardSurface';
import {Icon} from '@components/atoms/Icon';
import {PercentText} from '@components/atoms/PercentText';
import {shadows} from '@theme/metrics';

/** From back to front. */
const LAYERS = [
  {
    color: '#0B7260',

    translateX: -26,
    translateY: -12,
    rotate: '-14deg',
  },
  {
    color: '#B8400F',

    translateX: -2,
    translateY: -8,
    rotate: '-3deg',
  },
  {color: '#2446C7', percent: 7, translateX: 24, translateY: 8, rotate: '8deg'},
];

export function CardStackIllustration() {
  return (
    <View aria-hidden style={styles.stack}>
      {LAYERS.map(({color, percent, translateX, translateY, rotate}) => (
        <CardSurface
          key={color}
          color={color}
          patternRadius={80}
          style={[
            styles.card,
            {transform: [{translateX}, {translateY}, {rotate}]},
          ]}>
          <Icon name="contactless-payment" size={24} color="onBrand" />
          {percent && (
            <PercentText percent={percent} variant="title" color="accent" />
          )}
        </CardSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {height: 172, alignItems: 'center', justifyContent: 'center'},
  card: {
    position: 'absolute',
    width: 180,
    height: 114,
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 16,
    boxShadow: shadows.raised,
  },
});
