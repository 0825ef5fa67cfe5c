export const spacing = {
  /** Between the screen's edge and its content. */
  page: 16,
  /** Between panels. */
  gap: 12,
  /** Inside a hero panel. */
  hero: 20,
};

export const radii = {
  badge: 12,
  control: 14,
  panel: 20,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 52,
  row: 56,
};

export const shadows = {
  panel: '0 2px 8px rgba(12, 11, 32, 0.06)',
  raised: '0 8px 20px rgba(12, 11, 32, 0.2)',
};

export const ANIMATION_DURATION_MS = 180;
