import { buildPlanData } from '../../../test/builders';
import {
  createPairedRuntimes,
  pairDevices,
  startDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { exportBytes, importBytes } from '../../../test/exportFiles';
import { createFakeServer, type FakeServer } from '../../../test/fakes/fakeBackend';
import { createPlan, isPlanOwner } from '../../store/planActions';
import { isOwnDevice } from '../../store/selectors';

async function pairWithOnePlanEach() {
  const { server, first, second } = await createPairedRuntimes();
  await createPlan(first.runtime.store, buildPlanData({ title: 'By Mia' }), 0);
  await createPlan(second.runtime.store, buildPlanData({ title: 'By Ren' }), 0);
  await waitUntilSynced(first, second);
  return { server, mia: first, ren: second };
}

/** Pairs `remainingDevice` with a fresh install of its partner, and returns that install. */
async function replacePartnerDevice(server: FakeServer, remainingDevice: FakeDevice) {
  await remainingDevice.runtime.sync.pairing.leavePair();
  const newDevice = await startDevice(server, { startDate: null });
  await pairDevices(remainingDevice, newDevice);
  return newDevice;
}

function getOwnershipByTitle({ runtime: { store } }: FakeDevice) {
  const plans = store.records.listRecords('plan');
  return Object.fromEntries(plans.map((plan) => [plan.data.title, isPlanOwner(store, plan)]));
}

it("takes partnerDeviceId from the partner's profile", async () => {
  const { first, second } = await createPairedRuntimes();

  const { partnerDeviceId } = first.runtime.store.pairing.getState();

  expect(partnerDeviceId).toBe(second.runtime.store.getDeviceId());
});

it("ignores its own profile among the partner's documents", async () => {
  const { first, second } = await createPairedRuntimes();
  const { store } = first.runtime;
  const { sentEnvelopes } = first.backend.transport;
  const ownProfile = sentEnvelopes.find(({ id }) => id === store.getDeviceId())!;

  await second.backend.transport.writeRecord(ownProfile);
  await waitUntilSynced(first);

  expect(store.pairing.getState().partnerDeviceId).toBe(second.runtime.store.getDeviceId());
});

it("treats the user's earlier device as the partner's once the partner pairs from it", async () => {
  const server = createFakeServer();
  const earlierDevice = await startDevice(server);
  const newDevice = await startDevice(server);
  await importBytes(newDevice, await exportBytes(earlierDevice));
  await earlierDevice.runtime.deleteAllData();

  await pairDevices(newDevice, earlierDevice);

  expect(isOwnDevice(newDevice.runtime.store, earlierDevice.runtime.store.getDeviceId())).toBe(
    false,
  );
});

it("makes a new device the owner of its user's plans only", async () => {
  const { server, mia } = await pairWithOnePlanEach();

  const newRen = await replacePartnerDevice(server, mia);

  expect(getOwnershipByTitle(newRen)).toEqual({ 'By Mia': false, 'By Ren': true });
});

it('keeps ownership after both users have replaced their devices', async () => {
  const { server, mia } = await pairWithOnePlanEach();
  const secondRen = await replacePartnerDevice(server, mia);
  const secondMia = await replacePartnerDevice(server, secondRen);

  const thirdRen = await replacePartnerDevice(server, secondMia);

  expect(getOwnershipByTitle(thirdRen)).toEqual({ 'By Mia': false, 'By Ren': true });
});

it("does not upload an earlier device's profile", async () => {
  const { server, mia, ren } = await pairWithOnePlanEach();

  const newRen = await replacePartnerDevice(server, mia);

  expect(newRen.runtime.store.records.getRow(ren.runtime.store.getDeviceId())).toBeUndefined();
});
