import { isAxiosError, type AxiosError } from 'axios';
import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import { ServerError, type ServerErrorCode } from '../../contract/ServerError';

/** By Firestore code, Auth code or lower-case callable status. Any other code is `internal`. */
const SERVER_ERROR_CODES: Record<string, ServerErrorCode> = {
  'not-found': 'not-found',
  'permission-denied': 'permission-denied',
  unauthenticated: 'unauthenticated',
  'invalid-argument': 'invalid-argument',
  'failed-precondition': 'failed-precondition',
  'resource-exhausted': 'resource-exhausted',
  unavailable: 'unavailable',
  'deadline-exceeded': 'unavailable',
  'auth/network-request-failed': 'unavailable',
  'auth/timeout': 'unavailable',
  'auth/too-many-requests': 'resource-exhausted',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
};

const errorBodySchema = z.object({ error: z.object({ status: z.string(), message: z.string() }) });

export function toServerError(error: unknown): ServerError {
  if (error instanceof ServerError) return error;
  if (error instanceof FirebaseError) return createServerError(error.code, error.message);
  if (isAxiosError(error)) return convertHttpError(error);
  return new ServerError('internal', String(error));
}

/** Runs `task` and converts whatever it throws to a `ServerError`. */
export async function convertErrors<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    throw toServerError(error);
  }
}

/** A response without a callable error body is from a proxy or gateway, so its status is ignored. */
function convertHttpError({ message, response }: AxiosError): ServerError {
  const body = errorBodySchema.safeParse(response?.data).data;
  if (!body) return new ServerError('unavailable', message);
  return createServerError(body.error.status.toLowerCase().replace(/_/g, '-'), body.error.message);
}

function createServerError(sourceCode: string, message: string): ServerError {
  return new ServerError(SERVER_ERROR_CODES[sourceCode] ?? 'internal', message);
}
