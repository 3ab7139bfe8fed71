import { ServerError } from '../../contract/ServerError';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/durations';
import { NOTE_TTL_MS } from '../../src/domain/expiry';
import { createPlan, isPlanOwner, updatePlan } from '../../src/store/planActions';
import { buildMomentData, buildPlanData } from '../builders';
import type { createFakeClock } from '../fakes/fakeClock';
import type { SimulatedDevice } from './simulatedDevice';

const CLOCK_OFFSETS_MS = [0, 0, DAY_MS, -DAY_MS, 365 * DAY_MS];
const DURATIONS_MS = [1, SECOND_MS, 30 * SECOND_MS, 10 * MINUTE_MS, 13 * HOUR_MS];

export interface OperationInput {
  device: SimulatedDevice;
  store: SimulatedDevice['process']['store'];
  serverClock: ReturnType<typeof createFakeClock>;
  advanceTime: (durationMs: number) => void;
  /** A random integer that selects the operation's target or variant. */
  choice: number;
  /** Unique within the schedule. */
  title: string;
}

type Operation = (input: OperationInput) => unknown;

function selectItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function listEditableRecords({ records }: OperationInput['store']) {
  return [...records.listRecords('moment'), ...records.listRecords('plan')];
}

export const USER_OPERATIONS = {
  async createMoment({ device, store, title }) {
    await store.createRecord('moment', buildMomentData({ title }));
    device.confirmedTitles.push(title);
  },

  async createPlan({ device, store, title, choice }) {
    await createPlan(store, buildPlanData({ title, shared: choice % 2 === 0 }), 0);
    device.confirmedTitles.push(title);
  },

  async editRecord({ device, store, title, choice }) {
    const record = selectItem(listEditableRecords(store), choice);
    if (!record) return;
    await store.updateRecord(record.type, record.id, { title });
    device.confirmedTitles.push(title);
  },

  async deleteRecord({ device, store, choice }) {
    const keptNotes = store.records.listRecords('nudge').filter(({ data }) => data.kept);
    const record = selectItem([...listEditableRecords(store), ...keptNotes], choice);
    if (!record) return;
    device.retiredIds.add(record.id);
    await store.deleteRecord(record.id);
  },

  async switchPlan({ device, store, title, choice }) {
    const ownPlans = store.records.listRecords('plan').filter((plan) => isPlanOwner(store, plan));
    const plan = selectItem(ownPlans, choice);
    if (!plan) return;
    device.retiredIds.add(plan.id);
    await updatePlan(store, plan.id, { title, shared: !plan.data.shared });
    device.confirmedTitles.push(title);
  },

  sendNote({ device, store, title }) {
    const sentAt = device.services.clock.getNowMs();
    const times = { sentAt, expiresAt: sentAt + NOTE_TTL_MS };
    const from = store.getDeviceId();
    return store.createRecord('nudge', { from, kind: 'note', text: title, kept: false, ...times });
  },

  keepNote({ store, choice }) {
    const notes = store.records.listRecords('nudge');
    const receivedNotes = notes.filter(({ data }) => data.from !== store.getDeviceId());
    const note = selectItem(receivedNotes, choice);
    return note && store.updateRecord('nudge', note.id, { kept: true });
  },
} satisfies Record<string, Operation>;

export const FAULT_OPERATIONS = {
  setOnline: ({ device, choice }) => device.services.network.setOnline(choice % 3 > 0),

  setForeground: ({ device, choice }) => device.services.lifecycle.setForeground(choice % 4 > 0),

  /** Pauses the requests, the acknowledgements or the snapshots, or none, and resumes the rest. */
  delayMessages: ({ device, choice }) =>
    Object.values(device.backend.transport.channels).forEach((channel, index) =>
      channel.setPaused(index === choice % 6),
    ),

  duplicateSnapshot: ({ device, choice }) => device.backend.transport.replaySnapshot(choice),

  failListeners: ({ device }) =>
    device.backend.transport.failListeners(new ServerError('permission-denied', 'Simulated')),

  /** Refuses about half of the records, or none. */
  refuseWrites({ device, choice }) {
    device.backend.transport.shouldRefuseWrite = ({ id }) => id.charCodeAt(0) % 2 === choice % 4;
  },

  restartApp: ({ device }) => device.process.storage.crashNow(),

  scheduleCrash: ({ device, choice }) =>
    device.process.storage.setCrashPoint({ writeCount: choice % 5, keyCount: choice % 3 }),

  setClockOffset: ({ device, serverClock, choice }) =>
    device.services.clock.setNowMs(serverClock.getNowMs() + selectItem(CLOCK_OFFSETS_MS, choice)!),

  advanceTime: ({ advanceTime, choice }) => advanceTime(selectItem(DURATIONS_MS, choice)!),
} satisfies Record<string, Operation>;

export const OPERATIONS: Record<string, Operation> = { ...USER_OPERATIONS, ...FAULT_OPERATIONS };
