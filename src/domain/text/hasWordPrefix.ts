/** Whether a word of the single-spaced `text` starts with `prefix`. */
export function hasWordPrefix(text: string, prefix: string): boolean {
  // The first condition rejects most texts without building a string.
  return (
    text.includes(prefix) &&
    (text.startsWith(prefix) || text.includes(` ${prefix}`))
  );
}
