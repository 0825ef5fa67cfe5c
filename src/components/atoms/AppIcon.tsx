import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

const CORNER_RADIUS_RATIO = 0.225;
const CARD_SHAPE = {x: -336, y: -218, width: 672, height: 436, rx: 72};

/** Draws src/assets/appIcon.svg, which Metro cannot import as a component. */
export function AppIcon({size}: {size: number}) {
  return (
    <View
      aria-hidden
      style={[
        styles.mask,
        {width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO},
      ]}>
      <Svg width={size} height={size} viewBox="-512 -512 1024 1024">
        <Defs>
          <RadialGradient
            id="indigo"
            gradientUnits="userSpaceOnUse"
            cx={-260}
            cy={-520}
            r={1150}>
            <Stop offset={0} stopColor="#2622A6" />
            <Stop offset={1} stopColor="#0B0A63" />
          </RadialGradient>
          <LinearGradient id="lime" x1={0} y1={0} x2={0.6} y2={1}>
            <Stop offset={0} stopColor="#DBFF9E" />
            <Stop offset={0.55} stopColor="#C7FF70" />
            <Stop offset={1} stopColor="#B8F557" />
          </LinearGradient>
        </Defs>
        <Rect
          x={-512}
          y={-512}
          width={1024}
          height={1024}
          fill="url(#indigo)"
        />
        <G transform="translate(-30 -62) rotate(8) scale(0.88)">
          <Rect {...CARD_SHAPE} fill="#5A57E0" />
        </G>
        <G transform="translate(0 30) rotate(-12)">
          <Rect {...CARD_SHAPE} fill="url(#lime)" />
          <Rect
            x={-264}
            y={-50}
            width={128}
            height={100}
            rx={26}
            fill="#74B524"
          />
          <Path
            d="M-265-17h44m-44 34h44m42-34h44m-44 34h44M-221-51V51m42-102V51"
            fill="none"
            stroke="#CBFF79"
            strokeWidth={7}
          />
          <G
            transform="translate(108 0)"
            fill="none"
            stroke="#0B0A63"
            strokeLinecap="round">
            <Circle cx={-82} cy={-76} r={43} strokeWidth={36} />
            <Circle cx={82} cy={76} r={43} strokeWidth={36} />
            <Path d="M100-116-100 116" strokeWidth={38} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: {overflow: 'hidden'},
});
