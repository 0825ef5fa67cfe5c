import type {Clock} from './Clock';

export const phoneClock: Clock = {
  getNow: () => new Date(),
};
