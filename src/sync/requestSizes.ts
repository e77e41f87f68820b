import { NetworkError } from '@api/errors';
import { SECOND_MS } from '@utils/time';

const FAST_REQUEST_MS = 5 * SECOND_MS;

/** A request size that adapts to the link, so that each request fits the timeout on slow 2G. */
class AdaptiveSize {
  value: number;
  private readonly minimum: number;
  private readonly maximum: number;

  constructor(limits: { initial: number; minimum: number; maximum: number }) {
    this.value = limits.initial;
    this.minimum = limits.minimum;
    this.maximum = limits.maximum;
  }

  /**
   * Halves the size after a timeout, and doubles it after a fast request. A request that used
   * less than half of the size is no evidence of a fast link, so it changes nothing.
   */
  async measure<Result>(
    sendRequest: () => Promise<Result>,
    getUsedSize: (result: Result) => number,
  ): Promise<Result> {
    const startedAt = Date.now();
    try {
      const result = await sendRequest();
      if (Date.now() - startedAt < FAST_REQUEST_MS && getUsedSize(result) >= this.value / 2) {
        this.value = Math.min(this.maximum, this.value * 2);
      }
      return result;
    } catch (error) {
      if (error instanceof NetworkError && error.isTimeout) {
        this.value = Math.max(this.minimum, Math.floor(this.value / 2));
      }
      throw error;
    }
  }
}

export type RequestSizes = Record<'pushBytes' | 'pullRows' | 'uploadBytes', AdaptiveSize>;

export function createRequestSizes(): RequestSizes {
  return {
    pushBytes: new AdaptiveSize({ initial: 24_000, minimum: 3000, maximum: 192_000 }),
    pullRows: new AdaptiveSize({ initial: 250, minimum: 10, maximum: 4000 }),
    uploadBytes: new AdaptiveSize({ initial: 32_000, minimum: 4000, maximum: 512_000 }),
  };
}
