import type { FilePath } from '../interfaces';

/** A finished file in the staging directory, and the name it gets in its item's directory. */
export interface StagedFile {
  stagingPath: FilePath;
  /** Must be new to the item: a stored file is never overwritten. */
  fileName: string;
}
