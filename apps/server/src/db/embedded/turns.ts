import { DatabaseUnavailable } from '../driver';

/** Gives the embedded database's one connection to its callers in order of arrival. */
export class Turns {
  private taken = false;
  private readonly waiting = new Set<() => void>();

  constructor(private readonly waitMs: number) {}

  take(): Promise<void> {
    if (!this.taken) {
      this.taken = true;
      return Promise.resolve();
    }
    return new Promise((resolve, reject) => {
      const begin = () => {
        clearTimeout(timer);
        resolve();
      };
      const timer = setTimeout(() => {
        this.waiting.delete(begin);
        reject(
          new DatabaseUnavailable(
            `The embedded database stayed busy for ${this.waitMs / 1000} s: ` +
              'it is overloaded, or an open transaction is waiting for a query made outside it.',
          ),
        );
      }, this.waitMs);
      this.waiting.add(begin);
    });
  }

  /** Queries never leave the thread, so without this pause a busy queue would starve sockets and timers. */
  pass(): void {
    setImmediate(() => {
      const [next] = this.waiting;
      if (next) {
        this.waiting.delete(next);
        next();
      } else {
        this.taken = false;
      }
    });
  }
}
