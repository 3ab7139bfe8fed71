import { buildEphemeral, buildNudge, NOW_MS } from '../../test/partnerBuilders';
import { listKeptItems } from './keptItems';

it('lists only kept notes and kept media, newest first', () => {
  const keptNote = buildNudge({ text: 'Hello', sentAt: NOW_MS - 1, kept: true });
  const keptSnap = buildEphemeral({ kept: true });

  const items = listKeptItems([keptNote, buildNudge()], [keptSnap, buildEphemeral()]);

  expect(items).toEqual([keptSnap, keptNote]);
});
