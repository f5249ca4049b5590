import { request } from 'undici';

export type EngineAction = 'route' | 'sources_to_targets';

/** Valhalla, here or on a server. */
export interface Engine {
  /** Names the roads that it knows. Null while it knows none. */
  edition(): string | null;
  /** Null when it finds no way. Throws when it is broken, or when the signal ends the wait. */
  ask(action: EngineAction, question: object, signal: AbortSignal): Promise<unknown>;
}

export const serverEngine = (url: string): Engine => ({
  edition: () => url,
  async ask(action, question, signal) {
    const { statusCode, body } = await request(`${url}/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(question),
      signal,
    });
    if (statusCode === 200) return body.json();
    await body.dump();
    // Valhalla's status for a place far from any road, and for places that no road joins.
    if (statusCode === 400) return null;
    throw new Error(`The routing server answered ${statusCode}.`);
  },
});
