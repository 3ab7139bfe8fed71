import type { PlanFields } from '../domain/planForm';
import { FINAL_UPDATED_AT, type Plan } from '../domain/records';
import type { AppStore } from './appStore';
import type { Row } from './rowStorage';
import { isOwnDevice } from './selectors';
import { RecordNotFoundError } from './storeErrors';

/** Returns the new plan's id. */
export function createPlan(store: AppStore, fields: PlanFields, nowMs: number): Promise<string> {
  const ownerDeviceId = store.getDeviceId();
  return store.createRecord('plan', { ...fields, ownerDeviceId, createdAt: nowMs });
}

/** Changing `shared` requires ownership. */
export function isPlanOwner(store: AppStore, plan: Plan): boolean {
  return isOwnDevice(store, plan.data.ownerDeviceId);
}

/**
 * Returns the plan's id, which is new when `fields.shared` switches it. Rejects with a
 * `RecordNotFoundError` when the plan no longer exists.
 */
export async function updatePlan(
  store: AppStore,
  id: string,
  fields: Partial<PlanFields>,
): Promise<string> {
  await store.records.loadAllRows();
  const wasShared = getPlan(store, id).data.shared;
  if ((fields.shared ?? wasShared) !== wasShared) return movePlanToNewId(store, id, fields);
  await store.updateRecord('plan', id, fields);
  return id;
}

/** An id is either always private or always shared, so no remote version replaces a private plan. */
async function movePlanToNewId(
  store: AppStore,
  id: string,
  fields: Partial<PlanFields>,
): Promise<string> {
  let newId = id;
  await store.records.applyChanges(() => {
    const plan = getPlan(store, id);
    if (!isPlanOwner(store, plan)) {
      throw new Error(`Only ownerDeviceId ${plan.data.ownerDeviceId} can switch plan ${id}`);
    }
    const newRow = store.buildNewRow('plan', { ...plan.data, ...fields });
    newId = newRow.record.id;
    return plan.data.shared
      ? { rows: [newRow, buildFinalTombstone(store, id)] }
      : { rows: [newRow], removedIds: [id] };
  });
  return newId;
}

/** Outranks every offline edit and import, so that nothing publishes the plan again. */
function buildFinalTombstone(store: AppStore, id: string): Row {
  const deviceId = store.getDeviceId();
  return {
    record: { id, type: 'plan', deviceId, updatedAt: FINAL_UPDATED_AT, data: null },
    isPending: true,
  };
}

function getPlan(store: AppStore, id: string): Plan {
  const plan = store.records.getRecord('plan', id);
  if (!plan) throw new RecordNotFoundError(`No live plan has id ${id}`);
  return plan;
}
