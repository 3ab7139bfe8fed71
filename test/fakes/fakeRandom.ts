import { createHash } from 'node:crypto';

let instanceCount = 0;

/** A deterministic byte stream. Instances with different seeds never collide. */
export function createFakeRandom(seed = `instance-${instanceCount++}`) {
  let callCount = 0;
  return {
    getRandomBytes: (byteCount: number) =>
      new Uint8Array(
        createHash('shake256', { outputLength: byteCount })
          .update(`${seed}:${callCount++}`)
          .digest(),
      ),
  };
}
