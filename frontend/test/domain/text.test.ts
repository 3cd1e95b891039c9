import { truncateName } from '../../src/domain/text';

describe('truncateName', () => {
  it('keeps a name of 26 characters', () => {
    expect(truncateName('Palm Retail Paramaribo Zui')).toBe('Palm Retail Paramaribo Zui');
  });

  it('keeps the start and the end of a longer name', () => {
    expect(truncateName('Winkelcentrum Lachmonstraat, hoek Coppenameweg')).toBe(
      'Winkelcentrum…Coppenameweg',
    );
  });

  it('does not split a surrogate pair', () => {
    expect(truncateName('🌴'.repeat(30))).toBe(`${'🌴'.repeat(13)}…${'🌴'.repeat(12)}`);
  });
});
