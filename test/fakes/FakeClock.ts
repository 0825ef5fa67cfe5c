import type {Clock} from '@services/Clock/Clock';

/** A clock that moves only through `setNow`. */
export class FakeClock implements Clock {
  private now: Date;

  constructor(now = new Date('2027-03-15T12:00:00')) {
    this.now = now;
  }

  getNow(): Date {
    return new Date(this.now);
  }

  setNow(now: Date): void {
    this.now = now;
  }
}
