import { DAY_MS } from '../../src/domain/durations';
import { FLOWER_TYPES, recordDataSchemas, type RecordData } from '../../src/domain/recordData';
import type { RecordVersion } from '../../src/domain/records';
import type { AppStore, StoreServices } from '../../src/store/appStore';
import { createId } from '../../src/store/createId';

/** A type is repeated in proportion to its share of the records. */
const TYPES = ['moment', 'moment', 'moment', 'moment', 'nudge', 'nudge', 'flower', 'plan'] as const;
const ACTIVITIES = ['Picnic', 'Late dinner', 'A long walk', 'Dancing', 'Breakfast', 'Stargazing'];
const LOCATIONS = ['by the lake', 'in Lisbon', 'on the roof', 'in the rain', 'at the old harbour'];
const EMOJIS = ['☕', '🚲', '🌸', '🎻', '🏖️', '🍜', '🎡', '🌙'];
const HISTORY_DAYS = 900;
const HORIZON_DAYS = 100;

/** Returns a Lehmer generator of integers below `limit`. `seed` must be a positive integer. */
function createIntegerGenerator(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** Saves `recordCount` pending records in one write. `seed` determines their content. */
export function addGeneratedRecords(
  store: AppStore,
  { clock, random }: StoreServices,
  recordCount: number,
  seed = 1,
): Promise<void> {
  const generateInteger = createIntegerGenerator(seed);
  const deviceId = store.getDeviceId();
  const nowMs = clock.getNowMs();

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[generateInteger(items.length)] as Item;
  }

  function generateDataByType(): { [Type in (typeof TYPES)[number]]: RecordData<Type> } {
    const title = `${pickItem(ACTIVITIES)} ${pickItem(LOCATIONS)}`;
    const emoji = pickItem(EMOJIS);
    const createdAt = nowMs - (1 + generateInteger(HISTORY_DAYS)) * DAY_MS;
    const date = new Date(createdAt).toISOString().slice(0, 10);
    const at = new Date(createdAt + HORIZON_DAYS * DAY_MS).toISOString();
    const sender = { from: deviceId, sentAt: createdAt };
    const owner = { ownerDeviceId: deviceId, createdAt };
    return {
      moment: { title, emoji, date, createdBy: deviceId },
      plan: { ...owner, kind: 'plan', title, emoji, at, tz: 'Europe/Berlin', shared: true },
      nudge: { ...sender, kind: 'note', text: title, expiresAt: createdAt + DAY_MS, kept: true },
      flower: { ...sender, type: pickItem(FLOWER_TYPES), note: title },
    };
  }

  function generateRecord(): RecordVersion {
    const type = pickItem(TYPES);
    const data = recordDataSchemas[type].parse(generateDataByType()[type]);
    return { id: createId(random), type, deviceId, updatedAt: nowMs, data };
  }

  return store.records.applyChanges(() => ({
    rows: Array.from({ length: recordCount }, () => ({
      record: generateRecord(),
      isPending: true,
    })),
  }));
}
