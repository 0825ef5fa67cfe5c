/** The geometry of ios/WhichbackWidget on a 393-point screen, in points. */
export const widgetMetrics = {
  height: {small: 158, medium: 158, large: 354},
  paddingTop: 14,
  paddingBottom: 10,
  lineHeight: 14,
};

export type WidgetSize = keyof typeof widgetMetrics.height;

/** Returns the height that a widget has for rows, below its month title. */
export function getListHeight(size: WidgetSize): number {
  const {height, paddingTop, paddingBottom, lineHeight} = widgetMetrics;
  return height[size] - paddingTop - paddingBottom - lineHeight;
}
