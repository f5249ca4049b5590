import type { LookupFunction } from 'node:net';
import { Agent, request, type Dispatcher } from 'undici';
import type { DestinationGuard } from './destination-guard';

export const OUTBOUND_TIMEOUT_MS = 15_000;

export type OutboundAnswer = Pick<Dispatcher.ResponseData, 'statusCode' | 'headers'>;

/**
 * Posts to addresses that users chose. The socket connects to the very addresses that the guard
 * approved, so a name cannot answer differently in between, and redirects are never followed.
 */
export class GuardedClient {
  private readonly agent: Agent;

  constructor(
    readonly guard: DestinationGuard,
    private readonly timeoutMs = OUTBOUND_TIMEOUT_MS,
  ) {
    const lookup: LookupFunction = (hostname, _options, done) => {
      guard.addressesOf(hostname).then(
        (addresses) => done(null, addresses),
        (error: unknown) => done(error as Error, []),
      );
    };
    // `autoSelectFamily` makes Node ask `lookup` for the whole list.
    this.agent = new Agent({ connect: { lookup, autoSelectFamily: true } });
  }

  async post(
    address: string,
    headers: Record<string, string>,
    body: string | Buffer,
  ): Promise<OutboundAnswer> {
    const url = new URL(address);
    this.guard.checkUrl(url);
    const answer = await request(url, {
      method: 'POST',
      headers,
      body,
      dispatcher: this.agent,
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    // Only the status counts, so a slow or endless body holds up nothing.
    answer.body.dump().catch(() => undefined);
    return answer;
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }
}
