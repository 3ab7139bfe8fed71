import type { CardContent } from '../src/features/share/canvas/Card';
import { createCard, type CardSources } from '../src/features/share/createCard';
import { DEFAULT_THEME } from '../src/theme/themes';

export function buildCard(content: Partial<CardContent> = {}, fields: Partial<CardSources> = {}) {
  return createCard({
    format: 'story',
    content: {
      label: 'Reunion',
      title: 'Tokyo, at last',
      emoji: '✈️',
      numerals: ['0', '1', '2', '3', '4', '5'],
      unit: 'days to go',
      date: '14 January 2027',
      progress: 0.8,
      ...content,
    },
    names: 'Mia & Ren',
    theme: DEFAULT_THEME,
    language: 'en',
    appName: 'Twoglow',
    ...fields,
  });
}
