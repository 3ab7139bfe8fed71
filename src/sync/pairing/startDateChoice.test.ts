import {
  createPairedRuntimes,
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { selectCouple } from '../../store/selectors';
import { selectConflictingStartDate } from './startDateChoice';

const CREATOR_DATE = '2024-05-02';
const JOINER_DATE = '2024-04-20';

/** The creator's clock is a year ahead, so its `couple` record would win an ordinary merge. */
async function pairWithDifferentDates() {
  const clock = createFakeClock({ now: '2028-01-09T12:00Z' });
  const { first, second } = await createPairedRuntimes(
    { startDate: CREATOR_DATE, services: { clock } },
    { startDate: JOINER_DATE },
  );
  return { creator: first, joiner: second };
}

function getStartDate({ runtime }: FakeDevice) {
  return selectCouple(runtime.store)?.startDate;
}

it('changes neither date before the choice', async () => {
  const { creator, joiner } = await pairWithDifferentDates();

  expect([creator, joiner].map(getStartDate)).toEqual([CREATOR_DATE, JOINER_DATE]);
});

it('still offers the choice after an offline restart', async () => {
  const { joiner } = await pairWithDifferentDates();
  joiner.services.network.setOnline(false);

  await restartDevice(joiner);

  expect(selectConflictingStartDate(joiner.runtime.store)).toBe(CREATOR_DATE);
});

it.each([
  ['own', JOINER_DATE],
  ['partner', CREATOR_DATE],
] as const)('applies the choice "%s" on both devices', async (source, expectedDate) => {
  const { creator, joiner } = await pairWithDifferentDates();

  await joiner.runtime.sync.pairing.chooseStartDate(source);
  await waitUntilSynced(creator, joiner);

  expect([creator, joiner].map(getStartDate)).toEqual([expectedDate, expectedDate]);
});

it('needs no choice when the dates are equal', async () => {
  const { second } = await createPairedRuntimes();

  expect(second.runtime.store.pairing.getState().membership?.isStartDateUndecided).toBe(false);
});
