import { selectLanguage } from './languages';

it.each([
  { languageTags: ['de-AT'], expected: 'de' },
  { languageTags: ['zh-CN'], expected: 'zh-Hans' },
  { languageTags: ['sv-SE', 'fr-CA', 'en-US'], expected: 'fr' },
  { languageTags: ['sv-SE'], expected: 'en' },
])('selects $expected for $languageTags', ({ languageTags, expected }) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
