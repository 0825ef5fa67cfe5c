import {cleanName} from './cleanName';
import {extractName, MAX_SENTENCE_LENGTH} from './extractName';
import {findRates, hasRate} from './findRates';
import {isKnownName} from './knownNames';
import {CELL_SEPARATOR} from './parseLine';
import {NAME_SCORES, scoreName} from './scoreName';
import {isIncomplete, joinWrappedText, startsInLowerCase} from './wrapping';

const RUSSIAN_ADJECTIVE_ENDING = /(?:ая|[ыи][йе]|ое)$/;
const MAX_CONTINUATION_WORD_COUNT = 3;

/** Joins names and sentences that plain text breaks over several lines. */
export function joinWrappedLines(lines: readonly string[]): string[] {
  const joinedLines: string[] = [];
  for (const line of lines) {
    const joinedLine = joinLines(joinedLines.at(-1) ?? '', line);
    if (joinedLine !== null) {
      joinedLines.pop();
    }
    joinedLines.push(joinedLine ?? line);
  }
  return joinedLines;
}

/** Returns null when `nextLine` does not continue `line`. */
function joinLines(line: string, nextLine: string): string | null {
  const text = joinWrappedText(line, nextLine);
  if (text.length > MAX_SENTENCE_LENGTH || text.includes(CELL_SEPARATOR)) {
    return null;
  }
  const rate = findRates(line).at(-1);
  if (!rate) {
    const nextText = nextLine.slice(0, findRates(nextLine)[0]?.start);
    return isWrappedName(line, nextText) ? text : null;
  }
  if (hasRate(nextLine)) {
    return null;
  }
  const ending = line.slice(rate.end);
  if (isIncomplete(ending) && cleanName(ending) !== '') {
    return text;
  }
  if (extractName(ending) !== '') {
    return isNameEnding(nextLine)
      ? `${line.slice(0, rate.end)} ${cleanName(ending)} ${nextLine}`
      : null;
  }
  // A right-aligned rate is read between the two lines of its name.
  const name = line.slice(0, rate.start).trim();
  return isNameEnding(nextLine) && isWrappedName(name, nextLine)
    ? `${joinWrappedText(name, nextLine)} ${line.slice(rate.start)}`
    : null;
}

function isWrappedName(text: string, nextText: string): boolean {
  if (scoreName(extractName(text)) < NAME_SCORES.plausible) {
    return false;
  }
  return (
    isIncomplete(text) ||
    (isNameEnding(nextText) &&
      (RUSSIAN_ADJECTIVE_ENDING.test(text) ||
        /^(?:и|and|&) /.test(nextText) ||
        isKnownName(`${text} ${nextText}`)))
  );
}

function isNameEnding(text: string): boolean {
  const name = cleanName(text);
  return (
    startsInLowerCase(text) &&
    (startsInLowerCase(name) || /^(?:в|&) /.test(text)) &&
    name.split(' ').length <= MAX_CONTINUATION_WORD_COUNT &&
    scoreName(extractName(text)) >= NAME_SCORES.plausible
  );
}
