import {StyleSheet, View} from 'react-native';

import {type Tone, TONES} from '@theme/colors';
import {radii, sizes, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Icon, type IconName} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** A tinted strip. With `onPress` it is a button with a chevron. */
export function Notice({
  message,
  icon = 'information',
  tone = 'positive',
  onPress,
}: NoticeProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  const style = [styles.notice, {backgroundColor: colors[background]}];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable label={message} onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.control,
  },
  message: {flex: 1, fontWeight: '500'},
});
