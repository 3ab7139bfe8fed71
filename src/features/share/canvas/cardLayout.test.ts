import { buildCard } from '../../../../test/cardBuilder';
import { RING_RADIUS } from '../../../theme/art/ring';
import type { Card } from './Card';
import { layOutCard } from './cardLayout';
import { listTextRuns } from './textRuns';

const measureText = (text: string) => text.length * 0.6;

function listRuns(card: Card) {
  const { headerBlocks, numeral, ringBlocks, footerBlocks } = layOutCard(card);
  const blocks = [...headerBlocks, numeral, ...ringBlocks, ...footerBlocks];
  return blocks.flatMap((block) => listTextRuns(block, measureText));
}

const listTexts = (card: Card) => listRuns(card).map(({ text }) => text);
const findRun = (card: Card, text: string) => listRuns(card).find((run) => run.text === text)!;

describe.each(['story', 'square'] as const)('the %s format', (format) => {
  it('has all the content and nothing else without names', () => {
    const card = buildCard({}, { format, names: '' });

    expect(listTexts(card).join(' ')).toBe(
      'Reunion Tokyo, at last 5 ✈️ days to go 14 January 2027',
    );
  });

  it('gives the ampersand between the names the accent colour', () => {
    expect(findRun(buildCard({}, { format }), '&').color).toBe('accent');
  });

  it('keeps markup characters in a title as typed', () => {
    expect(listTexts(buildCard({ title: '<b>&"' }, { format }))).toContain('<b>&"');
  });

  it('fits a five-digit count inside the ring', () => {
    const { text, fontSize } = findRun(buildCard({ numerals: ['12,345'] }, { format }), '12,345');

    expect(measureText(text) * fontSize).toBeLessThan(2 * RING_RADIUS);
  });
});

it('uses a font with Cyrillic for a Russian title in the English app', () => {
  expect(buildCard({ title: 'Встреча' }).fonts.title).toBe('Literata_600SemiBold');
});
