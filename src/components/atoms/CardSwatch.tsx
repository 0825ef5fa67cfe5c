import {CardSurface} from './CardSurface';

interface CardSwatchProps {
  color: string;
  width?: number;
}

/** A miniature of a bank card. */
export function CardSwatch({color, width = 44}: CardSwatchProps) {
  return (
    <CardSurface
      color={color}
      patternRadius={width / 2}
      style={{width, height: width * 0.68, borderRadius: width / 7}}
    />
  );
}
