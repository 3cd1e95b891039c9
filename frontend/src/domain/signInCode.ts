export const SIGN_IN_CODE_LENGTH = 6;

/** Finds a complete code in copied text, such as "481 207" or a sentence of the e-mail. */
export function findSignInCode(text: string): string | null {
  return /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0].replace(/\D/g, '') ?? null;
}

/** Returns the code after an edit. A pasted code, or a digit after the last box, starts over. */
export function applyCodeInput(previousCode: string, text: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const startsOver = previousCode.length === SIGN_IN_CODE_LENGTH || findSignInCode(appendedText);
  const input = appendedText && startsOver ? appendedText : text;
  return findSignInCode(input) ?? input.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
