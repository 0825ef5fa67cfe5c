const DELIMITERS = ['{', '}', '[', ']', ','];

/** In a skeleton: at most one key and one scalar, either of them incomplete. */
const PARTIAL_MEMBER = /^("":)?(""|[\w.+-]*)$/;

/**
 * Returns whether `text` is the beginning of a JSON object: it parses once its
 * partial last member is dropped and its open brackets are closed. The error
 * from `JSON.parse` cannot tell, because its message differs between engines.
 */
export function isTruncatedJson(text: string): boolean {
  if (!text.startsWith('{')) {
    return false;
  }
  const skeleton = getSkeleton(text);
  const lastMemberIndex =
    Math.max(...DELIMITERS.map(delimiter => skeleton.lastIndexOf(delimiter))) +
    1;
  const completeMembers = skeleton.slice(0, lastMemberIndex).replace(/,$/, '');
  const closingBrackets = getClosingBrackets(completeMembers);
  return (
    closingBrackets !== '' &&
    PARTIAL_MEMBER.test(skeleton.slice(lastMemberIndex)) &&
    isJson(completeMembers + closingBrackets)
  );
}

/** Returns `text` without whitespace, and with each string emptied and closed. */
function getSkeleton(text: string): string {
  return text
    .replace(/\\./g, '')
    .replace(/"[^"]*"?/g, '""')
    .replace(/\s+/g, '');
}

function getClosingBrackets(skeleton: string): string {
  const bracketStack: string[] = [];
  for (const [bracket] of skeleton.matchAll(/[{}[\]]/g)) {
    if (bracket === '{' || bracket === '[') {
      bracketStack.push(bracket === '{' ? '}' : ']');
    } else {
      bracketStack.pop();
    }
  }
  return bracketStack.reverse().join('');
}

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}
