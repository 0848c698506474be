export type SaveFailureReason =
  'disk_full' | 'unreadable_photo' | 'write_failed';

/** What a workflow rejects with when its change could not be stored. */
export class SaveFailure extends Error {
  readonly reason: SaveFailureReason;
  /** The error from storage or the file system. */
  readonly cause: unknown;

  constructor(reason: SaveFailureReason, cause?: unknown) {
    super(`The change was not stored: ${reason}`);
    this.reason = reason;
    this.cause = cause;
  }
}
