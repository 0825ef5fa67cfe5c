/**
 * The wording that bank screens put around category names. A pattern is a list
 * of alternatives separated by "|", in which "…" stands for any word ending.
 */

/** January to December. "APR" and "may" count only where they cannot be the other word. */
export const MONTHS = [
  'january|jan|январ[ьяе]',
  'february|feb|феврал[ьяе]',
  'march|mar|март[ае]?',
  'april|апрел[ьяе]|apr(?= \\d+(?![\\d.%]))',
  'may(?= (?:categor|cash|offers|rewards)|(?! [a-z]))|ма[йяе]',
  'june|jun|июн[ьяе]',
  'july|jul|июл[ьяе]',
  'august|aug|август[ае]?',
  'september|sept?|сентябр[ьяе]',
  'october|oct|октябр[ьяе]',
  'november|nov|ноябр[ьяе]',
  'december|dec|декабр[ьяе]',
];
export const MONTH = MONTHS.join('|');

/** What a rate is paid in. */
export const REWARD =
  'cash ?back|bonus|rewards?|points|statement credit|к[еэ]ш-?б[еэ]к…|бонус(?:ы|ов|ами)?|балл(?:ы|ов|ами)|милями|рублями';

/** What leads up to a rate in a sentence. */
export const LEAD_IN =
  "you(?:['’](?:ll|re))?|earn…|get|receive|enjoy|activate to|(?:an )?(?:extra|additional)(?=$| cash)|unlimited|получ[аи]…|верн[её]м|начисл…|повышенный|ваш(?= к[еэ]ш)";

/** What is bought, when no category is named. */
export const PURCHASE =
  '(?:(?:your|an?|eligible|qualifying|first|next|single) )*(?:purchases?|orders?)|(?:(?:перв|кажд|следующ|повторн)… )?(?:покупк[иу]|заказы?|оплату)';

/** The start of a cap, period or condition that follows a name. */
export const TERMS = [
  '(?:(?:on|for) )?up to|on (?:the|your) first|when|until|after|including|excluding|automatically|with activation|spend(?= \\$)',
  '(?:this|each|every|next|per) (?:month|quarter|year)',
  `(?:now )?(?:through|thru|from|in|for|в|на|за) (?:${MONTH})`,
  '(?:до|от|с|по|through|thru) \\d+|при|кроме|если|в (?:этом )?месяце?',
].join('|');

/** Starts a subtitle, and never a name. */
export const SUBTITLE_KEYWORD =
  'ends|expires?|valid|limit|[ei][nx]clud…|только|максимум|лимит|действ…|остал(?:ось|ся|ись)|обычно|вместо|[mм][cс]{2}';

/** Starts a subtitle, but may also start a name: "Для дома", "Max Mara". */
export const SUBTITLE_START = `${SUBTITLE_KEYWORD}|max|min|only|then|with|для|со?|от|по|не|без`;

/** Found in headings and banners, as a Russian imperative is, but not in the name of a category. */
export const HEADING = [
  'categories|category$|^your?|calendar|choose|offers?|deals|partners?|refer|invite|quarter|earned|to$',
  'категори[ий]|категори(?:[яю]|ях)$|^ваши$|[а-яё]{3,}(?:[аеуя]йте|ите)|выбери|выгод[аы]|предложени…|акции|партн[её]р…|пригла[сш]…',
  REWARD,
  `(?:^|\\d )(?:${MONTH})|(?:${MONTH}) \\d+`,
].join('|');

/** The whole text of a button, tag or tab. */
export const CONTROL =
  'activated?(?: now)?|active|add(?:ed)?(?: to card)?|select(?:ed)?|new|save|done|continue|confirm|(?:learn )?more|details|(?:see|view) all|выбра…|подключ…|активир…|подтвердить|сохранить|продолжить|готово|подробнее|нов(?:ое|инка)|ещ[её]|все|главная';

/** Marks a percentage as something other than cashback. */
export const OTHER_PERCENTAGE = [
  '(?<=% ?)(?:off?|more)|discounts?(?! stores)|sale|save(?= (?:up to )?\\d)|скидк…|распродаж…',
  'ap[ry](?! \\d+(?![\\d.%]))|interest|yield|доход…|savings|deposits?|loans?|mortgage|fees?|годовых|вклад…|ставк[аеи]|остаток|накопительн…|кредит[аыу]?|ипотек…|рассрочк…|комисси…|ндс',
  'used|стоимости|completed?|progress|использовано|потрачено|выполнено|battery|заряда?|батаре[яи]',
].join('|');

/** Never ends a name, so the name continues on the next line. */
export const CONNECTIVE =
  'and|or|at|on|in|for|of|up|to|the|through|via|и|или|в|во|на|за|для|до|от|по|с|у|через|в категории';

/** Compiles `pattern` to match whole words in any case. */
export function compileWords(pattern: string): RegExp {
  const source = pattern.replaceAll('…', '[a-zа-яё]*');
  return new RegExp(`(?<![a-zа-яё])(?:${source})(?![a-zа-яё])`, 'i');
}
