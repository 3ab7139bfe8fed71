import { z } from 'zod';
import {
  CALLABLE_SCHEMAS,
  type CallableName,
  type CallableReply,
  type CallableRequest,
} from '../../contract/callables';
import { ServerError } from '../../contract/ServerError';
import { deleteBlob, getBlob, startBlobExpiry } from './blobAccess';
import { putBlob } from './blobUpload';
import type { CallContext } from './Dependencies';
import { sendEvent } from './events';
import { createPair, deletePair, joinPair } from './pairs';
import { verifyPurchase } from './purchases';
import { enforceRateLimit } from './rateLimit';

type Handler<Name extends CallableName> = (
  context: CallContext,
  request: CallableRequest<Name>,
) => Promise<CallableReply<Name>>;

const HANDLERS: { [Name in CallableName]: Handler<Name> } = {
  createPair,
  joinPair,
  deletePair,
  verifyPurchase,
  sendEvent,
  putBlob,
  getBlob,
  startBlobExpiry,
  deleteBlob,
};

/** Validates `data`, applies the rate limit and runs the handler. A refusal is a `ServerError`. */
export async function handleCall<Name extends CallableName>(
  context: CallContext,
  name: Name,
  data: unknown,
): Promise<CallableReply<Name>> {
  const request = CALLABLE_SCHEMAS[name].request.safeParse(data);
  if (!request.success) throw new ServerError('invalid-argument', z.prettifyError(request.error));

  await enforceRateLimit(context, name);
  return HANDLERS[name](context, request.data);
}
