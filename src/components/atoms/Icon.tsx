import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {StyleProp, TextStyle} from 'react-native';

import {DEFAULT_CATEGORY_ICON} from '@domain/category/categoryIcons';
import type {ColorName} from '@theme/colors';
import {useTheme} from '@theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The control that contains it carries the label. */
export function Icon({name, size = 20, color = 'primary', style}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

/** Returns the glyph for a category's `icon`, which a backup may set to any text. */
export function getCategoryIconName(icon: string): IconName {
  return isIconName(icon) ? icon : DEFAULT_CATEGORY_ICON;
}

function isIconName(name: string): name is IconName {
  return Object.hasOwn(glyphMap, name);
}
