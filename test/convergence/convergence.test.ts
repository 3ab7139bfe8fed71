import { deepEqual, ok } from 'node:assert/strict';
import fc from 'fast-check';
import { compareStrings } from '../../src/domain/compareStrings';
import type { RecordVersion } from '../../src/domain/records';
import { decryptRecord } from '../../src/sync/encryption';
import { FAULT_OPERATIONS, USER_OPERATIONS } from './operations';
import { runSchedule, type Simulation } from './runSchedule';
import type { SimulatedDevice } from './simulatedDevice';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 200);
const OPERATION_COUNT = 100;
const SEED = 20_270_109;
const TIMEOUT_PER_SCHEDULE_MS = 2000;

const stepArbitrary = fc.record({
  operation: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(USER_OPERATIONS)) },
    { weight: 2, arbitrary: fc.constant('editRecord') },
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(FAULT_OPERATIONS)) },
  ),
  deviceIndex: fc.nat(1),
  choice: fc.nat(59),
  microtaskCount: fc.option(fc.nat(30), { freq: 2 }),
});

// The expected state is derived here without the application's merge and expiry rules.
const isPrivate = ({ data }: Pick<RecordVersion, 'data'>) => data?.shared === false;
const isUnkeptNote = ({ data }: Pick<RecordVersion, 'data'>) => data?.kept === false;
const isLastingAndShared = (record: RecordVersion) => !isPrivate(record) && !isUnkeptNote(record);

function indexLatestVersions(versions: RecordVersion[]) {
  const sortedVersions = [...versions].sort(
    (left, right) =>
      left.updatedAt - right.updatedAt || compareStrings(left.deviceId, right.deviceId),
  );
  return new Map(sortedVersions.map((version) => [version.id, version]));
}

function listDeviceRecords({ process }: SimulatedDevice) {
  return process.store.records.listRows().map(({ record }) => record);
}

function listWinningVersions({ devices }: Simulation) {
  return [...indexLatestVersions(devices.flatMap((device) => device.storedVersions)).values()];
}

function assertBothHoldWinningVersions(simulation: Simulation) {
  const expectedRecords = listWinningVersions(simulation).filter(isLastingAndShared);
  for (const device of simulation.devices) {
    const records = listDeviceRecords(device).filter(isLastingAndShared);
    deepEqual(indexLatestVersions(records), indexLatestVersions(expectedRecords));
  }
}

/** With the previous assertion, a confirmed save can be lost only to a later version. */
function assertConfirmedSavesWereStored({ devices }: Simulation) {
  for (const { confirmedTitles, storedVersions } of devices) {
    const storedTitles = new Set(storedVersions.map(({ data }) => data?.title));
    confirmedTitles.forEach((title) => ok(storedTitles.has(title), `"${title}" was not stored`));
  }
}

function assertPrivatePlansRemain({ devices }: Simulation) {
  for (const { storedVersions, retiredIds, process } of devices) {
    for (const [id, plan] of indexLatestVersions(storedVersions.filter(isPrivate))) {
      if (!retiredIds.has(id)) deepEqual(process.store.records.getRow(id)?.record, plan);
    }
  }
}

function assertNoPrivatePlanWasSent({ devices }: Simulation) {
  for (const { storedVersions, backend } of devices) {
    const privateIds = new Set(storedVersions.filter(isPrivate).map(({ id }) => id));
    for (const { id } of backend.transport.sentEnvelopes) {
      ok(!privateIds.has(id), `Private plan ${id} reached the transport`);
    }
  }
}

/** Only a note that expired unsent stays queued. */
function assertQueuesAreEmpty({ devices }: Simulation) {
  for (const { process, services } of devices) {
    const pendingRows = process.store.records.listPendingRows();
    deepEqual(
      pendingRows.filter(({ record }) => !isUnkeptNote(record)),
      [],
    );
    deepEqual(services.storage.items.get('calls') ?? '[]', '[]');
    ok(!process.sync.status.getState().hasPendingChanges, 'hasPendingChanges is true');
  }
}

function assertServerHoldsNoSupersededTitle(simulation: Simulation) {
  const titles = new Set(listWinningVersions(simulation).map(({ data }) => data?.title));
  for (const { envelope } of simulation.server.database.listDocuments()) {
    const title = decryptRecord(envelope, simulation.key)!.data?.title;
    ok(titles.has(title), `The server holds the superseded title "${title}"`);
  }
}

it(
  `converges in ${SCHEDULE_COUNT} schedules of ${OPERATION_COUNT} edits and faults`,
  async () => {
    jest.useFakeTimers();
    const length = { minLength: OPERATION_COUNT, maxLength: OPERATION_COUNT };
    const property = fc.asyncProperty(fc.array(stepArbitrary, length), async (steps) => {
      const simulation = await runSchedule(steps);

      assertBothHoldWinningVersions(simulation);
      assertConfirmedSavesWereStored(simulation);
      assertPrivatePlansRemain(simulation);
      assertNoPrivatePlanWasSent(simulation);
      assertQueuesAreEmpty(simulation);
      assertServerHoldsNoSupersededTitle(simulation);
    });

    await fc.assert(property, {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
