import type { SkiaApi } from '../types/skia';
import type { Billing } from './billing/Billing';
import type { PhotoDecoder } from './import/PhotoDecoder';
import type { RatingPrompter } from './rating/RatingPrompter';

/**
 * A path under the app's document or cache directory. Absolute paths are never stored, because
 * the iOS container moves across updates and restores.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

export interface FileReadHandle {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriteHandle {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's sandboxed files. Writes create missing parent directories and are not atomic. A failed
 * write rejects with the `AppError` code `storageFull` or `writeFailed`.
 */
export interface FileStore {
  exists(path: FilePath): Promise<boolean>;
  /** Size in bytes of a file or a directory tree; 0 when `path` does not exist. */
  getSize(path: FilePath): Promise<number>;
  /** Returns an empty list when `path` does not exist. */
  listDirectory(path: FilePath): Promise<DirectoryEntry[]>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  openReader(path: FilePath): Promise<FileReadHandle>;
  openWriter(path: FilePath): Promise<FileWriteHandle>;
  /** Renames a file or a directory. `targetPath` must not exist. */
  move(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** Removes a file or a directory tree; does nothing when `path` does not exist. */
  remove(path: FilePath): Promise<void>;
  /** Stores a picker or camera result at `targetPath`, consuming any app-owned temporary copy. */
  importFile(sourceUri: string, targetPath: FilePath): Promise<void>;
  /** A URI that image views and decoders can load during this run of the app. */
  getUri(path: FilePath): Promise<string>;
  /** An estimate of the free space in bytes. */
  getFreeBytes(): Promise<number>;
}

/** The subset of AsyncStorage that the app uses. Only single-key writes are atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Segmenter {
  /**
   * Returns a PNG with the aspect ratio of the image, whose alpha channel is the garment mask.
   * Rejects with the `AppError` code `cutoutFailed` when it finds no garment.
   */
  segment(imageUri: string): Promise<Uint8Array>;
}

/** Runs the bundled garment model off the JavaScript thread, one call at a time. */
export interface ModelRuntime {
  run(input: Float32Array): Promise<Float32Array>;
}

export interface OutputDirectory {
  /** Copies the file under its own name, without overwriting an existing file. */
  saveFile(path: FilePath): Promise<void>;
}

export interface Sharing {
  /** Resolves when the share sheet closes. The system does not tell shared from cancelled. */
  shareZip(path: FilePath): Promise<void>;
  /** Resolves to null when the picker is dismissed. */
  pickDirectory(): Promise<OutputDirectory | null>;
}

export interface PhotoLibrary {
  /** Requests add-only access and returns whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  savePhoto(path: FilePath): Promise<void>;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

/** What an entry point hands to `App`. */
export interface Services {
  skia: SkiaApi;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  photoDecoder: PhotoDecoder;
  segmenter: Segmenter;
  sharing: Sharing;
  photoLibrary: PhotoLibrary;
  systemLinks: SystemLinks;
  billing: Billing;
  ratingPrompter: RatingPrompter;
}
