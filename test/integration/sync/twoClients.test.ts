import { MINUTE_MS } from '../../../src/domain/durations';
import { createPlan, isPlanOwner } from '../../../src/store/planActions';
import { buildMomentData, buildPlanData } from '../../builders';
import { createEmulatorClient } from '../../emulator/emulatorClient';
import {
  pairSyncDevices,
  startSyncDevice,
  startSyncPair,
  stopSyncDevices,
  waitForDevice,
  waitUntilIdle,
  type SyncDevice,
} from '../../emulator/syncDevice';
import { startEmulatorProxy, type EmulatorProxy } from './emulatorProxy';

const EDIT_COUNT = 1000;

jest.setTimeout(5 * MINUTE_MS);

let proxy: EmulatorProxy;

beforeAll(async () => {
  proxy = await startEmulatorProxy();
});
afterEach(stopSyncDevices);
afterAll(() => proxy.stopProxy());

function indexRecords({ store }: SyncDevice, type: 'moment' | 'plan') {
  return Object.fromEntries(store.records.listRecords(type).map((record) => [record.id, record]));
}

function waitForRecordCount(device: SyncDevice, type: 'moment' | 'plan', recordCount: number) {
  return waitForDevice(device, () => device.store.records.listRecords(type).length === recordCount);
}

it('delivers 1,000 queued edits when the connection is cut mid-upload', async () => {
  const { creator, joiner } = await startSyncPair(createEmulatorClient(proxy.ports));
  // The emulator slows down sharply when a listener's result grows with every write.
  joiner.services.network.setOnline(false);
  creator.services.network.setOnline(false);
  for (let index = 0; index < EDIT_COUNT; index += 1) {
    await creator.store.createRecord('moment', buildMomentData({ title: `Moment ${index}` }));
  }
  // Each cut follows an acknowledgement within a batch, while the next writes are in flight.
  const cutPoints = [225, 725];
  const { writeRecord } = creator.backend.transport;
  let acknowledgementCount = 0;
  creator.backend.transport.writeRecord = async (envelope) => {
    await writeRecord(envelope);
    acknowledgementCount += 1;
    if (cutPoints.includes(acknowledgementCount)) proxy.cutConnections();
  };

  creator.services.network.setOnline(true);
  await waitUntilIdle(creator);
  joiner.services.network.setOnline(true);
  await waitForRecordCount(joiner, 'moment', EDIT_COUNT);

  expect(indexRecords(joiner, 'moment')).toEqual(indexRecords(creator, 'moment'));
});

it('unpairs the partner', async () => {
  const { creator, joiner } = await startSyncPair();

  await creator.sync.pairing.leavePair();
  await waitForDevice(joiner, () => joiner.store.pairing.getState().status !== 'paired');

  expect(joiner.store.pairing.getState().notice).toBe('partnerUnpaired');
});

it('restores the shared plans and their ownership on a new device', async () => {
  const { creator, joiner: lostDevice } = await startSyncPair();
  await createPlan(creator.store, buildPlanData(), 0);
  const ownPlanId = await createPlan(lostDevice.store, buildPlanData(), 0);
  await waitForRecordCount(creator, 'plan', 2);
  lostDevice.services.network.setOnline(false);
  const newDevice = await startSyncDevice();

  await creator.sync.pairing.leavePair();
  await pairSyncDevices(creator, newDevice);
  await waitForDevice(
    newDevice,
    () => newDevice.store.device.getState().formerDeviceIds.length > 0,
  );

  const plans = newDevice.store.records.listRecords('plan');
  expect(indexRecords(newDevice, 'plan')).toEqual(indexRecords(creator, 'plan'));
  expect(plans.filter((plan) => isPlanOwner(newDevice.store, plan))).toMatchObject([
    { id: ownPlanId },
  ]);
});
