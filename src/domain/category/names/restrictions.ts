import type {Phrase} from './splitCategoryName';

const LOCATION =
  /^(?:online|онлайн|abroad|overseas|foreign|рубежом|границей|зарубежн.+)$/;

const TIME =
  /^(?:(?:weekend|(?:week|mon|tues|wednes|thurs|fri|satur|sun)day)s?|выходны[емх]|будн(?:и|ие|ям)|ночью|(?:понедельник|вторник|четверг)(?:ам)?|(?:сред|пятниц|суббот)(?:у|ам)|воскресень(?:е|ям))$/;

const PLAN = /^(?:subscription|подписк[ае])$/;

/** Whether `word` limits a rate to a location, a time or a paid plan. */
export function isRestriction(word: string): boolean {
  return LOCATION.test(word) || TIME.test(word) || PLAN.test(word);
}

export function hasRestriction(phrase: Phrase): boolean {
  return phrase.some(isRestriction);
}
