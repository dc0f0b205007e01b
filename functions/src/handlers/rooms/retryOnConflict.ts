import {GrpcStatus} from 'firebase-admin/firestore';

/** Each conflict means that another write succeeded, so this many in a row indicate a fault. */
const MAX_ATTEMPT_COUNT = 100;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** Runs `readAndWrite` again when its `create()` or its precondition loses to a concurrent write. */
export async function retryOnConflict<Result>(
  readAndWrite: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await readAndWrite();
    } catch (error) {
      const isConflict = CONFLICT_CODES.includes(
        (error as {code?: unknown}).code,
      );
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
