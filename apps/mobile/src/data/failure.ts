import { SnapshotError } from '@vdr/catalogue';

export type FailureReason =
  'offline' | 'timeout' | 'refused' | 'tooLarge' | 'damaged' | 'newerFormat' | 'noSpace' | 'storage';

export const isNetworkFault = (reason: FailureReason | null): boolean =>
  reason === 'offline' || reason === 'timeout' || reason === 'refused';

/** A download or a save that failed for a cause that the user is told. */
export class Failure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, cause?: unknown) {
    super(reason, { cause });
    this.reason = reason;
  }
}

/** The network's faults are all named where they happen, so any other error comes from the device's storage. */
export const reasonOf = (error: unknown): FailureReason =>
  error instanceof Failure || error instanceof SnapshotError ? error.reason : 'storage';
