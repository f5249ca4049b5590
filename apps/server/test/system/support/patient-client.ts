import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

const ATTEMPT_TIMEOUT_MS = 20_000;

/** The servers that clients use, and a count of every answer that they have given. */
export class Network {
  readonly answers: Record<string, number> = {};
  isInUse = true;
  private turn = 0;

  constructor(readonly urls: string[]) {
    onTestFinished(() => void (this.isInUse = false));
  }

  /** Like a load balancer with no memory. */
  nextUrl() {
    return this.urls[this.turn++ % this.urls.length]!;
  }

  /** One attempt; undefined when no whole answer came. */
  async attempt(method: string, path: string, headers: Record<string, string>, body?: unknown) {
    const signal = AbortSignal.timeout(ATTEMPT_TIMEOUT_MS);
    const isPhoto = body instanceof Uint8Array;
    const answer = await fetch(this.nextUrl() + path, {
      method,
      headers: {
        ...headers,
        ...(body !== undefined && { 'content-type': isPhoto ? 'image/jpeg' : 'application/json' }),
      },
      body: isPhoto ? new Uint8Array(body) : JSON.stringify(body),
      signal,
    })
      .then(async (response) => ({ status: response.status, text: await response.text() }))
      .catch(() => undefined);
    const outcome = answer?.status ?? (signal.aborted ? 'timed out' : 'connection lost');
    this.answers[outcome] = (this.answers[outcome] ?? 0) + 1;
    return answer && { status: answer.status, body: answer.text ? JSON.parse(answer.text) : undefined };
  }
}

/** Behaves as the app does: repeats a request, with one Idempotency-Key, until the answer is definite. */
export class PatientClient {
  constructor(
    readonly network: Network,
    readonly token?: string,
  ) {}

  async send(method: string, path: string, body?: unknown) {
    const headers: Record<string, string> = method === 'GET' ? {} : { 'idempotency-key': randomUUID() };
    if (this.token) headers.authorization = `Bearer ${this.token}`;
    while (this.network.isInUse) {
      const answer = await this.network.attempt(method, path, headers, body);
      if (answer && answer.status < 500) return answer;
      await setTimeout(50 + Math.random() * 150);
    }
    throw new Error(`${method} ${path} got no definite answer.`);
  }

  /** The body of an answer that must be a success. */
  async must(method: string, path: string, body?: unknown) {
    const answer = await this.send(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} was refused: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  async listAll(path: string) {
    const items = [];
    let cursor = '';
    do {
      const page = await this.must('GET', `${path}?limit=500${cursor && `&cursor=${cursor}`}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
}
