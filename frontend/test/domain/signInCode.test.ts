import { applyCodeInput } from '../../src/domain/signInCode';

describe('applyCodeInput', () => {
  it.each([
    ['appends a digit', '48', '481', '481'],
    ['deletes a digit of a complete code', '481207', '48120', '48120'],
    ['removes the spaces of a pasted code', '', ' 481 207 ', '481207'],
    ['finds the code in a pasted sentence', '', 'Valid for 10 minutes: 481207.', '481207'],
    ['replaces a partial code with a pasted one', '99', '99481207', '481207'],
    ['starts over after a complete code', '481207', '4812073', '3'],
  ])('%s', (_name, previousCode, text, expected) => {
    expect(applyCodeInput(previousCode, text)).toBe(expected);
  });
});
