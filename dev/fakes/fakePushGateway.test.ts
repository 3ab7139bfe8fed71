import { createFakeClock } from '../../test/fakes/fakeClock';
import { createFakePushGateway, type SentEvent } from './fakePushGateway';

const SENT_EVENT: SentEvent = { pairId: 'pair', event: { kind: 'nudge', recordId: 'record' } };

it('records a sent event', async () => {
  const gateway = createFakePushGateway(createFakeClock());

  await gateway.sendEvent(SENT_EVENT.pairId, SENT_EVENT.event);

  expect(gateway.sentEvents).toEqual([SENT_EVENT]);
});

it('rejects with failureCode while it is set', async () => {
  const gateway = createFakePushGateway(createFakeClock());
  gateway.failureCode = 'unavailable';

  const request = gateway.sendEvent(SENT_EVENT.pairId, SENT_EVENT.event);

  await expect(request).rejects.toMatchObject({ code: 'unavailable' });
});

it('stores an event once when it is delivered twice', async () => {
  const gateway = createFakePushGateway(createFakeClock());
  gateway.deliverEvent(SENT_EVENT);
  gateway.deliverEvent(SENT_EVENT);

  const events = await new Promise((onSnapshot, onError) => {
    gateway.subscribeToEvents(SENT_EVENT.pairId, { onSnapshot, onError });
  });

  expect(events).toMatchObject([{ id: 'nudge_record' }]);
});
