import {isKnownName} from './knownNames';
import {isConnective} from './wrapping';

/** Excludes quotes, and a final "+", ")" or "…", which may belong to a name. */
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}«"“]+|[^\p{L}\p{N}+)»"”…]+$/gu;
/** Captures text that is quoted as a whole, or precedes an unmatched closing mark. */
const ENCLOSED_TEXT = /^[«"“]([^«»"“”]*)[»"”]?$|^([^«"“(]*)[»"”)]$/;

/** Removes the characters that icons are read as, and the punctuation and quotes around `text`. */
export function cleanName(text: string): string {
  const tokens = text.trim().split(' ');
  const firstIndex = tokens.findIndex(
    (token, index) => !isLeadingIcon(token, tokens[index + 1] ?? ''),
  );
  const startsWithNumber = /^ ?\d /.test(text) && isKnownName(text);
  const nameTokens =
    firstIndex < 0 ? [] : tokens.slice(startsWithNumber ? 0 : firstIndex);
  while (endsWithIcon(nameTokens)) {
    nameTokens.pop();
  }
  return nameTokens
    .join(' ')
    .replace(EDGE_PUNCTUATION, '')
    .replace(ENCLOSED_TEXT, '$1$2')
    .trim();
}

/** Up to two letters or digits are an icon, unless they form a word, as "S7" and "H&M" do. */
function isLeadingIcon(token: string, nextToken: string): boolean {
  const characterCount = countAlphanumerics(token);
  if (characterCount === 0 || characterCount > 2) {
    return characterCount === 0;
  }
  const isWord =
    /^[«"“]?\p{Lu}[&/]?[\p{L}\d][»"”]?$/u.test(token) ||
    (isConnective(token) &&
      /^\p{Lu}/u.test(token) &&
      !nextToken.startsWith(token));
  // A capital letter marks where the name starts.
  return !isWord && !/^[\p{Ll}\d$]/u.test(nextToken);
}

function endsWithIcon(tokens: readonly string[]): boolean {
  const token = tokens.at(-1);
  if (token === undefined) {
    return false;
  }
  const characterCount = countAlphanumerics(token);
  return (
    characterCount === 0 ||
    (characterCount === 1 && !isKnownName(tokens.join(' ')))
  );
}

export function countAlphanumerics(text: string): number {
  return text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;
}
