import {StyleSheet, View} from 'react-native';

import {type Tone, TONES} from '@theme/colors';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
}

export function IconBadge({icon, tone = 'neutral'}: IconBadgeProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: radii.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
