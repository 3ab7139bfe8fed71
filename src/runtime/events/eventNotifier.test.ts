import {
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { deliverNote, pairMiaAndRen, setOnline } from '../../../test/devices/partnerDevices';
import { buildEphemeral } from '../../../test/partnerBuilders';
import { countUnreadEvents, EMPTY_EVENT_LOG } from '../../domain/eventLog';
import { NOTE_TTL_MS } from '../../domain/expiry';

function getBanner({ runtime }: FakeDevice) {
  return runtime.notifier.banner.getState();
}

function getUnreadCount({ runtime }: FakeDevice) {
  return countUnreadEvents(runtime.store.eventLog.getState());
}

describe('the banner', () => {
  it('appears for the recipient only', async () => {
    const { mia, ren } = await pairMiaAndRen();

    const latestRecordId = await deliverNote(mia);

    expect([mia, ren].map(getBanner)).toEqual([null, { kind: 'note', count: 1, latestRecordId }]);
  });

  it('replaces the system notification', async () => {
    const { mia, ren } = await pairMiaAndRen();

    await deliverNote(mia);

    expect(ren.services.notifications.presented).toEqual([]);
  });

  it('counts thirty taps', async () => {
    const { mia, ren } = await pairMiaAndRen();

    for (let tapCount = 0; tapCount < 30; tapCount += 1) await deliverNote(mia, '');

    expect(getBanner(ren)).toMatchObject({ kind: 'tap', count: 30 });
  });

  it('keeps showing a note when a tap follows', async () => {
    const { mia, ren } = await pairMiaAndRen();

    await deliverNote(mia);
    await deliverNote(mia, '');

    expect(getBanner(ren)).toMatchObject({ kind: 'note' });
  });

  it('notifies the sender of a keep', async () => {
    const { mia, ren } = await pairMiaAndRen();

    await ren.runtime.partner.keepNote(await deliverNote(mia));
    await waitUntilSynced(mia);

    expect(getBanner(mia)).toMatchObject({ kind: 'noteKept' });
  });

  it.each([
    ['media', { kind: 'photo' }, 'photo'],
    ['media', { kind: 'voice' }, 'voice'],
    ['kept', { kind: 'photo', kept: true }, 'photoKept'],
    ['kept', { kind: 'voice', kept: true }, 'voiceKept'],
  ] as const)('shows a %s event for %j as %s', async (kind, fields, expectedKind) => {
    const { mia, ren } = await pairMiaAndRen();
    const recordId = await mia.runtime.store.createRecord('ephemeral', buildEphemeral(fields).data);

    await mia.runtime.sync.enqueueCall({ name: 'sendEvent', event: { kind, recordId } });
    await waitUntilSynced(ren);

    expect(getBanner(ren)).toMatchObject({ kind: expectedKind });
  });

  it('waits for the record of an event that arrives first', async () => {
    const { mia, ren } = await pairMiaAndRen();
    const { snapshots } = ren.backend.transport.channels;
    snapshots.setPaused(true);
    await deliverNote(mia);
    const bannerBeforeRecord = getBanner(ren);

    snapshots.setPaused(false);
    await waitUntilSynced(ren);

    expect([bannerBeforeRecord, getBanner(ren)]).toMatchObject([null, { kind: 'note' }]);
  });

  it('does not appear for a note that expired before it arrived', async () => {
    const { mia, ren, advanceTime } = await pairMiaAndRen();
    await setOnline(ren, false);
    await deliverNote(mia);

    await advanceTime(NOTE_TTL_MS);
    await setOnline(ren, true);

    expect(getBanner(ren)).toBeNull();
  });

  it('does not appear again after a restart', async () => {
    const { mia, ren } = await pairMiaAndRen();
    await deliverNote(mia);

    await restartDevice(ren);

    expect(getBanner(ren)).toBeNull();
  });
});

describe('the unread count', () => {
  it('survives a restart', async () => {
    const { mia, ren } = await pairMiaAndRen();
    await deliverNote(mia);

    await restartDevice(ren);

    expect(getUnreadCount(ren)).toBe(1);
  });

  it('stays zero when a reconnection delivers a read event again', async () => {
    const { mia, ren } = await pairMiaAndRen();
    await deliverNote(mia);
    ren.runtime.notifier.markAllAsRead();

    await setOnline(ren, false);
    await setOnline(ren, true);

    expect(getUnreadCount(ren)).toBe(0);
  });
});

describe('the log', () => {
  it('is reset by deleting all data', async () => {
    const { mia, ren } = await pairMiaAndRen();
    await deliverNote(mia);

    await ren.runtime.deleteAllData();

    expect(JSON.parse(ren.services.storage.items.get('eventLog')!)).toEqual(EMPTY_EVENT_LOG);
  });

  it('is reset when the partner unpairs', async () => {
    const { mia, ren } = await pairMiaAndRen();
    await deliverNote(mia);

    await mia.runtime.sync.pairing.leavePair();
    await waitUntilSynced(ren);

    expect(ren.runtime.store.eventLog.getState()).toEqual(EMPTY_EVENT_LOG);
  });
});
