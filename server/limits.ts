import {ServiceError} from './errors';

const DAY_MS = 24 * 60 * 60 * 1000;
/** About as long as one analysis takes. */
const BUSY_RETRY_SECONDS = 5;

/** Runs the work, or rejects at once if the limit is reached. */
type Limit = <Result>(work: () => Promise<Result>) => Promise<Result>;

export function createConcurrencyLimit(max: number): Limit {
  let running = 0;
  return async work => {
    if (running >= max) {
      throw new ServiceError('busy', {retryAfterSeconds: BUSY_RETRY_SECONDS});
    }
    running += 1;
    try {
      return await work();
    } finally {
      running -= 1;
    }
  };
}

/** The count starts again at midnight UTC. */
export function createDailyLimit(max: number): Limit {
  let used = 0;
  let resetsAt = 0;
  return async work => {
    const now = Date.now();
    if (now >= resetsAt) {
      used = 0;
      resetsAt = now - (now % DAY_MS) + DAY_MS;
    }
    if (used >= max) {
      throw new ServiceError('daily_limit', {
        retryAfterSeconds: Math.ceil((resetsAt - now) / 1000),
      });
    }
    used += 1;
    return work();
  };
}
