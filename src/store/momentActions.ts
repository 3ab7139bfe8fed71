import type { MomentFormValues } from '../domain/storyTimeline';
import type { AppStore } from './appStore';

/** Updates the moment `momentId`, or creates one if it is `undefined`. Returns the moment's id. */
export async function saveMoment(
  store: AppStore,
  momentId: string | undefined,
  values: MomentFormValues,
): Promise<string> {
  if (momentId === undefined) {
    return store.createRecord('moment', { ...values, createdBy: store.getDeviceId() });
  }
  await store.updateRecord('moment', momentId, values);
  return momentId;
}
