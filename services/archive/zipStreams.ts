import { configure, Reader } from '@zip.js/zip.js/index-native.js';

import type { FileReadHandle } from '../interfaces';

const CHUNK_SIZE_BYTES = 1024 * 1024;
/** zip.js reads the central directory whole. This fits the largest backup's. */
const MAX_READ_BYTES = 64_000_000;

// Hermes has neither workers nor DecompressionStream. Every platform takes the same path.
configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: CHUNK_SIZE_BYTES });

/** Gives zip.js random access to a file without loading it. */
export class FileHandleReader extends Reader<FileReadHandle> {
  private readonly handle: FileReadHandle;

  constructor(handle: FileReadHandle) {
    super(handle);
    this.handle = handle;
    this.size = handle.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    // A damaged archive can name any offset and length; the native handles must not receive them.
    if (offset < 0 || offset >= this.size || length <= 0) {
      return new Uint8Array();
    }
    const readLength = Math.min(length, this.size - offset);
    if (readLength > MAX_READ_BYTES) {
      throw new Error(`readLength=${readLength} exceeds MAX_READ_BYTES=${MAX_READ_BYTES}`);
    }
    return this.handle.read(offset, readLength);
  }
}
