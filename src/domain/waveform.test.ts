import { buildWaveform, listRecentLevels, normalizeLevel, WAVEFORM_BAR_COUNT } from './waveform';

const repeatLevel = (level: number, count: number) => new Array<number>(count).fill(level);

it.each([
  [-160, 0],
  [-25, 50],
  [3, 100],
])('normalizes %d dB to level %d', (levelDb, expectedLevel) => {
  expect(normalizeLevel(levelDb)).toBe(expectedLevel);
});

it('keeps the peak of each interval', () => {
  const levels = [10, 90, ...repeatLevel(5, 2 * WAVEFORM_BAR_COUNT - 2)];

  expect(buildWaveform(levels)).toEqual([90, ...repeatLevel(5, WAVEFORM_BAR_COUNT - 1)]);
});

it('stretches fewer levels than bars', () => {
  expect(buildWaveform([40])).toEqual(repeatLevel(40, WAVEFORM_BAR_COUNT));
});

it('builds a silent waveform from no levels', () => {
  expect(buildWaveform([])).toEqual(repeatLevel(0, WAVEFORM_BAR_COUNT));
});

it('pads the recent levels at the start', () => {
  expect(listRecentLevels([70])).toEqual([...repeatLevel(0, WAVEFORM_BAR_COUNT - 1), 70]);
});
