import {setTimeout as sleep} from 'node:timers/promises';
import {APIError} from 'openai';

const USUAL_WAIT_MS = 250;
/** Past this, someone standing at a fire is better served by a quick failure. */
const LONGEST_WAIT_MS = 2000;

/** Null when a second try would not help. */
function waitBeforeRetry(error: unknown): number | null {
  const connectionDropped =
    !(error instanceof APIError) || error.status === undefined;
  if (connectionDropped) {
    return USUAL_WAIT_MS;
  }
  if (error.status !== 429 && error.status < 500) {
    return null;
  }
  const seconds = error.headers?.get('retry-after');
  const waitMs = seconds ? Number(seconds) * 1000 : USUAL_WAIT_MS;
  return waitMs <= LONGEST_WAIT_MS ? waitMs : null;
}

/** Replaces the SDK's retry, which ignores an abort while it waits. */
export async function withOneRetry<Result>(
  send: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  try {
    return await send();
  } catch (error) {
    const waitMs = waitBeforeRetry(error);
    if (waitMs === null) {
      throw error;
    }
    await sleep(waitMs, undefined, {signal});
    return send();
  }
}
