export type AppErrorCode =
  | 'backupTooLarge'
  | 'backupUnreadable'
  | 'cancelled'
  | 'captureFailed'
  | 'cutoutFailed'
  | 'damagedPhoto'
  | 'emptyFile'
  | 'fileTooLarge'
  | 'heicUndecodable'
  | 'noPhotosSelected'
  | 'photoLibraryDenied'
  | 'photoMissing'
  | 'photoTooLarge'
  | 'readFailed'
  | 'recordNewer'
  | 'recordTooLarge'
  | 'restoreUnfinished'
  | 'shareFailed'
  | 'storageFull'
  | 'storeUnavailable'
  | 'unsupportedFormat'
  | 'writeFailed';

type ErrorParams = Record<string, string | number>;

/** A failure that a seller can meet. `describeError` maps it to UI text. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  /** Interpolation values for the message of `code`. */
  readonly params: ErrorParams;

  constructor(code: AppErrorCode, options: { params?: ErrorParams; cause?: unknown } = {}) {
    const { params = {}, cause } = options;
    super(`code=${code} params=${JSON.stringify(params)}`, { cause });
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
