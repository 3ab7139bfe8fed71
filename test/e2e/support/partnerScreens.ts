import { expect, type Page } from '@playwright/test';
import { MINUTE_MS } from '../../../src/domain/durations';
import { NOTE_TTL_MS } from '../../../src/domain/expiry';
import { FLOWER_TYPES, type FlowerType } from '../../../src/domain/recordData';
import { getButton } from './controls';

/** With `flowerType` it is a flower, otherwise a nudge. By default the partner sent it. */
export interface Exchange {
  ageMs?: number;
  text?: string;
  isOwn?: boolean;
  kept?: boolean;
  kind?: 'note' | 'heartRain';
  flowerType?: FlowerType;
}

/** A feed bubble's name is "<sender>: <text>. <status>". */
export function getBubble(page: Page, name: string) {
  return page.getByRole('group', { name });
}

export async function sendNote(page: Page, text: string) {
  const field = page.getByRole('textbox', { name: 'Note' });
  await field.fill(text);
  await getButton(page, 'Send note').tap();
  await expect(field).toBeEmpty();
}

export async function chooseCraving(page: Page, craving: string) {
  await getButton(page, /^Craving\./).tap();
  await page.getByRole('radio', { name: craving }).tap();
}

/** Returns flowers of every type from both partners, `intervalMs` apart. */
export function buildFlowers(count: number, intervalMs: number): Exchange[] {
  const notes = ['For your desk', 'Saw these and thought of you', '', 'Happy Friday, my love'];
  return Array.from({ length: count }, (_, index) => ({
    flowerType: FLOWER_TYPES[index % FLOWER_TYPES.length],
    text: notes[index % notes.length],
    isOwn: index % 3 === 1,
    ageMs: (index + 1) * intervalMs,
  }));
}

/** Stores nudges and flowers in one write, without using the screens or sending events. */
export function seedExchanges(page: Page, exchanges: Exchange[]) {
  const defaults = { ageMs: MINUTE_MS, text: '', kept: false, kind: 'note' as const };
  return page.evaluate(
    ({ items, noteTtlMs }) => {
      const { store, services } = window.twoglow.runtime;
      const rows = items.map(({ ageMs, text, isOwn, kept, kind, flowerType }) => {
        const from = isOwn ? store.getDeviceId() : store.pairing.getState().partnerDeviceId!;
        const sentAt = services.clock.getNowMs() - ageMs;
        const expiresAt = sentAt + noteTtlMs;
        const { record } = flowerType
          ? store.buildNewRow('flower', { from, sentAt, type: flowerType, note: text })
          : store.buildNewRow('nudge', { from, sentAt, expiresAt, kind, text, kept });
        return { record, isPending: false };
      });
      return store.records.applyChanges(() => ({ rows }));
    },
    { items: exchanges.map((exchange) => ({ ...defaults, ...exchange })), noteTtlMs: NOTE_TTL_MS },
  );
}
