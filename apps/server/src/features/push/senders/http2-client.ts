import { once } from 'node:events';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';
import { OUTBOUND_TIMEOUT_MS } from '../../../outbound/guarded-client';

/** Posts JSON over one lasting HTTP/2 connection, as Apple asks, and opens another when it is lost. */
export class Http2Client {
  private session: ClientHttp2Session | undefined;

  constructor(private readonly origin: string) {}

  async post(
    path: string,
    headers: OutgoingHttpHeaders,
    body: object,
  ): Promise<{ status: number; body: unknown }> {
    const session = this.openSession();
    const signal = AbortSignal.timeout(OUTBOUND_TIMEOUT_MS);
    const stream = session.request({ ':method': 'POST', ':path': path, ...headers }, { signal });
    stream.end(JSON.stringify(body));
    try {
      const [answer] = (await once(stream, 'response', { signal })) as [{ ':status': number }];
      return { status: answer[':status'], body: await json(stream).catch(() => null) };
    } catch (error) {
      // A connection that a firewall dropped in silence still looks open.
      session.close();
      throw error;
    }
  }

  close(): void {
    this.session?.destroy();
  }

  private openSession(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      // A connection's error also fails its requests, which report it.
      this.session = connect(this.origin).on('error', () => undefined);
    }
    return this.session;
  }
}
