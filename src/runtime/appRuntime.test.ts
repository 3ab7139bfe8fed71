import { pairMiaAndRen, setForeground } from '../../test/devices/partnerDevices';
import { SECOND_MS } from '../domain/durations';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it('has no pending timer a second after a paired device enters the background', async () => {
  const { mia, ren } = await pairMiaAndRen({ isPremium: true });

  await setForeground(mia, false);
  await setForeground(ren, false);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(jest.getTimerCount()).toBe(0);
});
