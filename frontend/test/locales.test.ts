import openApi from '../../backend/openapi.json';
import { en } from '../src/locales/en';
import { nl } from '../src/locales/nl';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** A singular may spell out its count, so `count` is not compared. */
function getPlaceholders(text = ''): string {
  const placeholders = new Set(text.match(/{{\w+}}/g));
  placeholders.delete('{{count}}');
  return [...placeholders].sort().join();
}

const texts = { en: new Map(flattenTexts(en)), nl: new Map(flattenTexts(nl)) };

describe('translations', () => {
  it('has the same keys in both languages', () => {
    expect([...texts.nl.keys()].sort()).toEqual([...texts.en.keys()].sort());
  });

  it('has the same placeholders in both languages', () => {
    const mismatchedKeys = [...texts.en.keys()].filter(
      (key) => getPlaceholders(texts.en.get(key)) !== getPlaceholders(texts.nl.get(key)),
    );
    expect(mismatchedKeys).toEqual([]);
  });

  it('addresses the Dutch user formally', () => {
    expect([...texts.nl].filter(([, text]) => /\b(je|jij|jouw?)\b/i.test(text))).toEqual([]);
  });

  describe.each(Object.entries(texts))('%s', (_language, languageTexts) => {
    it('has no blank text', () => {
      expect([...languageTexts].filter(([, text]) => text.trim() === '')).toEqual([]);
    });

    it('has a text for every API error code', () => {
      const codes = openApi.components.schemas.ErrorCode.enum;
      expect(codes.filter((code) => !languageTexts.has(`errors.${code}`))).toEqual([]);
    });
  });
});
