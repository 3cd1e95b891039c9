const NO_BREAK_SPACE = '\u00a0';
const MAX_INLINE_NAME_LENGTH = 26;

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/**
 * Shortens a name that shares a line with a time or an amount. The middle is dropped, because the
 * names of a chain's shops often differ only at the end.
 */
export function truncateName(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= MAX_INLINE_NAME_LENGTH) return name;
  const start = characters.slice(0, MAX_INLINE_NAME_LENGTH / 2).join('');
  const end = characters.slice(1 - MAX_INLINE_NAME_LENGTH / 2).join('');
  return `${start.trimEnd()}…${end.trimStart()}`;
}
