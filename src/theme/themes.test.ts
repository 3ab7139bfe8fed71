import { DEFAULT_THEME, getActiveTheme, isThemeLocked, THEMES } from './themes';

it('numbers the themes from 0 to 36', () => {
  expect(THEMES.map(({ id }) => id)).toEqual([...Array(37).keys()]);
});

it('gives each theme its own decoration', () => {
  expect(new Set(THEMES.map(({ decorationId }) => decorationId)).size).toBe(THEMES.length);
});

it('unlocks only the default theme without Premium', () => {
  expect(THEMES.filter(({ id }) => !isThemeLocked(id, false))).toEqual([DEFAULT_THEME]);
});

describe('getActiveTheme', () => {
  it('returns the selected theme with Premium', () => {
    expect(getActiveTheme(3, true).name).toBe('Sakura');
  });

  it('returns the default theme without Premium', () => {
    expect(getActiveTheme(3, false)).toBe(DEFAULT_THEME);
  });

  it('returns the default theme for an unknown id', () => {
    expect(getActiveTheme(37, true)).toBe(DEFAULT_THEME);
  });
});
