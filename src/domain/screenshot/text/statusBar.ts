/** A time at the start of a line, after at most three characters read from icons. */
const CLOCK = /^\W{0,3}[012]?\d:[0-5]\d(?!\d)/;
/** A network type, or a time that is not a deadline such as "until 23:59". */
const STATUS_BAR_ITEM =
  /(?<!(?:до|until|by|at) )\b(?:[012]?\d:[0-5]\d|(?:Vo)?LTE|[345]G)\b/;
/** A percentage with only symbols around it. */
const BATTERY_LEVEL = /^[^\p{L}\d]{0,8}\d{1,3} ?%[^\p{L}\d]{0,8}$/u;
const MAX_STATUS_BAR_LINE_COUNT = 4;

export function startsWithClock(text: string): boolean {
  return CLOCK.test(text);
}

/** Removes the clock, network and battery level from the top of `lines`. */
export function removeStatusBarLines(lines: readonly string[]): string[] {
  return lines.filter((line, index) => {
    const isStatusBar =
      STATUS_BAR_ITEM.test(line) ||
      (BATTERY_LEVEL.test(line) &&
        STATUS_BAR_ITEM.test(lines[index - 1] ?? ''));
    return index < MAX_STATUS_BAR_LINE_COUNT
      ? !isStatusBar
      : !startsWithClock(line);
  });
}
