import axios from 'axios';
import { z } from 'zod';
import {
  CALLABLE_SCHEMAS,
  type CallableName,
  type CallableReply,
  type CallableRequest,
} from '../../contract/callables';
import { ServerError } from '../../contract/ServerError';
import { SECOND_MS } from '../domain/durations';
import type { FirebaseSession } from './firebaseSession';
import { convertErrors } from './serverErrors';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

const replyBodySchema = z.object({ result: z.unknown() });

interface CallOptions {
  timeoutMs?: number;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface FunctionsClient {
  /** Rejects with a `ServerError`. Fields that the request schema does not declare are not sent. */
  callFunction: <Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    options?: CallOptions,
  ) => Promise<CallableReply<Name>>;
}

/** Implements the callable protocol: `POST {data}` is answered with `{result}` or `{error}`. */
export function createFunctionsClient(
  functionsUrl: string,
  session: Pick<FirebaseSession, 'getIdToken'>,
): FunctionsClient {
  async function postData(name: CallableName, data: unknown, options: CallOptions = {}) {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, onProgress } = options;
    const response = await axios.post<unknown>(
      `${functionsUrl}/${name}`,
      { data },
      {
        headers: { Authorization: `Bearer ${await session.getIdToken()}` },
        timeout: timeoutMs,
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      },
    );
    return replyBodySchema.parse(response.data).result;
  }

  return {
    callFunction: (name, request, options) =>
      convertErrors(async () => {
        const schemas = CALLABLE_SCHEMAS[name];
        const { data, error } = schemas.request.safeParse(request);
        if (error) throw new ServerError('invalid-argument', z.prettifyError(error));
        return schemas.reply.parse(await postData(name, data, options));
      }),
  };
}
