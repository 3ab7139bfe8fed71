export type PhotoSource = 'camera' | 'gallery';

export type PickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface Photos {
  /** A picked photo is a cache file, which the caller passes to `encodePhoto`. */
  pickPhoto: (source: PhotoSource) => Promise<PickResult>;
  /** Returns an upright, resized JPEG without metadata. Deletes `uri`, also after a failure. */
  encodePhoto: (uri: string) => Promise<Uint8Array>;
  /** Deletes the cache files that a terminated process left. */
  deleteCacheFiles: () => void;
}
