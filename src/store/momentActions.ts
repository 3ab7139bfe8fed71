import { getChangedFields } from '../domain/changedFields';
import type { Moment } from '../domain/records';
import type { MomentFormValues } from '../domain/storyTimeline';
import type { AppStore } from './appStore';

/** Updates the fields that differ from `initialMoment`, or creates a moment. Returns its id. */
export async function saveMoment(
  store: AppStore,
  initialMoment: Moment | undefined,
  values: MomentFormValues,
): Promise<string> {
  if (initialMoment === undefined) {
    return store.createRecord('moment', { ...values, createdBy: store.getDeviceId() });
  }
  const { id, data } = initialMoment;
  await store.updateRecord('moment', id, getChangedFields(data, values));
  return id;
}
