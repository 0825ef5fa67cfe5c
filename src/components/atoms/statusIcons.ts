import type {CategoryStatus} from '@domain/category/category';
import type {IconName} from './Icon';

export const STATUS_ICONS: Record<CategoryStatus, IconName> = {
  active: 'check-circle',
  conditional: 'help-circle',
  notActivated: 'power',
  capReached: 'gauge-full',
};
