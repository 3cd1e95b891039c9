import { noteSchema } from '../../src/components/forms/schemas';

describe('noteSchema', () => {
  it.each([
    ['a NUL character', 'Counted\u0000 twice'],
    ['half of an emoji', 'Counted twice \ud83d'],
  ])('drops %s, for which the server would refuse the count', (_description, note) => {
    expect(noteSchema.parse(note)).toBe('Counted twice');
  });

  it('keeps a whole emoji', () => {
    expect(noteSchema.parse('Counted twice 👍')).toBe('Counted twice 👍');
  });
});
