import {
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { pairMiaAndRen, setOnline } from '../../../test/devices/partnerDevices';
import { HOUR_MS } from '../../domain/durations';
import type { MoodFields } from '../../domain/moods';

const PIZZA_MATCH = { kind: 'match', field: 'craving', value: 'pizza' };

async function saveMood(device: FakeDevice, fields: Partial<MoodFields> = { craving: 'pizza' }) {
  await device.runtime.partner.saveMood(fields);
  await waitUntilSynced(device);
}

async function finishCelebration(device: FakeDevice) {
  device.runtime.notifier.celebrations.finishCelebration();
  await waitUntilSynced(device);
}

function getCelebration({ runtime }: FakeDevice) {
  return runtime.notifier.celebrations.getState();
}

async function pairWithMatch(fields?: Partial<MoodFields>) {
  const pair = await pairMiaAndRen({ isPremium: true });
  await saveMood(pair.mia, fields);
  await saveMood(pair.ren, fields);
  return pair;
}

it('celebrates a match on both devices', async () => {
  const { mia, ren } = await pairWithMatch();

  expect([mia, ren].map(getCelebration)).toEqual([PIZZA_MATCH, PIZZA_MATCH]);
});

it('finds no match in different values', async () => {
  const { mia, ren } = await pairMiaAndRen({ isPremium: true });

  await saveMood(mia, { craving: 'pizza' });
  await saveMood(ren, { craving: 'sushi' });

  expect([mia, ren].map(getCelebration)).toEqual([null, null]);
});

it('finds a match between choices that were both made offline', async () => {
  const { mia, ren } = await pairMiaAndRen({ isPremium: true });
  for (const device of [mia, ren]) {
    await setOnline(device, false);
    await saveMood(device);
  }

  await setOnline(mia, true);
  await setOnline(ren, true);

  expect([mia, ren].map(getCelebration)).toEqual([PIZZA_MATCH, PIZZA_MATCH]);
});

it('celebrates a mood match and a craving match one after the other', async () => {
  const { mia } = await pairWithMatch({ mood: 'calm', craving: 'pizza' });
  const firstCelebration = getCelebration(mia);

  await finishCelebration(mia);

  expect([firstCelebration, getCelebration(mia)]).toMatchObject([{ value: 'calm' }, PIZZA_MATCH]);
});

it('does not celebrate again when a value is changed and changed back', async () => {
  const { mia } = await pairWithMatch();
  await finishCelebration(mia);

  await saveMood(mia, { craving: 'sushi' });
  await saveMood(mia, { craving: 'pizza' });

  expect(getCelebration(mia)).toBeNull();
});

it('does not celebrate again after a restart', async () => {
  const { mia } = await pairWithMatch();

  await restartDevice(mia);

  expect(getCelebration(mia)).toBeNull();
});

it('does not request a handled match again after a restart', async () => {
  const { ren } = await pairWithMatch();

  await restartDevice(ren);

  expect(ren.backend.pushGateway.sentEvents).toHaveLength(1);
});

describe('after midnight in Tokyo', () => {
  async function chooseAfterTokyoMidnight() {
    const pair = await pairMiaAndRen({ isPremium: true });
    await pair.advanceTime(5 * HOUR_MS);
    await saveMood(pair.ren);
    return pair;
  }

  it('finds no match while Berlin has the earlier date', async () => {
    const { mia, ren } = await chooseAfterTokyoMidnight();

    await saveMood(mia);

    expect([mia, ren].map(getCelebration)).toEqual([null, null]);
  });

  it('finds a match after midnight in Berlin', async () => {
    const { mia, ren, advanceTime } = await chooseAfterTokyoMidnight();
    await advanceTime(8 * HOUR_MS);

    await saveMood(mia);

    expect([mia, ren].map(getCelebration)).toEqual([PIZZA_MATCH, PIZZA_MATCH]);
  });
});
