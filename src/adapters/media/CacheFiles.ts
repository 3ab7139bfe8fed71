import type { FileStore } from '../../services/FileStore';

/** The files that the media libraries write to cache directories of their own. */
export interface CacheFiles extends Pick<FileStore, 'readFile' | 'deleteFile'> {
  deleteDirectory: (name: string) => void;
}
