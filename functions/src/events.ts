import type { CallableRequest } from '../../contract/callables';
import { getEventId } from '../../contract/events';
import { ServerError } from '../../contract/ServerError';
import type { CallContext } from './Dependencies';
import { getEventCollection } from './documents';
import { getClaimedPairReference, runMemberTransaction } from './membership';

export async function sendEvent(
  context: CallContext,
  { pairId, event }: CallableRequest<'sendEvent'>,
) {
  const { caller, clock } = context;
  if (pairId !== caller.claimedPairId) {
    throw new ServerError('permission-denied', 'pairId differs from the pairId claim');
  }
  const reference = getEventCollection(getClaimedPairReference(context)).doc(getEventId(event));

  await runMemberTransaction(context, async (transaction, { memberIds }) => {
    if ((await transaction.get(reference)).exists) return;
    transaction.create(reference, {
      kind: event.kind,
      recordId: event.recordId,
      recipientIds: memberIds.filter((uid) => event.kind === 'match' || uid !== caller.uid),
      createdAt: clock.getNowMs(),
    });
  });
  return {};
}
