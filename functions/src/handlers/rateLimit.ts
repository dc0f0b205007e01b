import {RateLimiterMemory} from 'rate-limiter-flexible';
import {createRefusal} from './refusal';

export interface RateLimit {
  /** Counts one use, and rejects with `rateLimited` beyond the limit. */
  consume(uid: string): Promise<void>;
  refund(uid: string): Promise<void>;
}

export function createRateLimit(
  maxCountPerMinute: number,
  unitName: string,
): RateLimit {
  const limiter = new RateLimiterMemory({
    points: maxCountPerMinute,
    duration: 60,
  });
  return {
    async consume(uid) {
      await limiter.consume(uid).catch(() => {
        throw createRefusal(
          'rateLimited',
          `uid ${uid} exceeded ${maxCountPerMinute} ${unitName} per minute`,
        );
      });
    },
    async refund(uid) {
      await limiter.reward(uid);
    },
  };
}
