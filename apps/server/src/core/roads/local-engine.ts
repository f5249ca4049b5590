import { fork } from 'node:child_process';
import { dirname } from 'node:path';
import { SECOND } from '@taxi/domain/common/time';
import { routingProcessFile } from '../../paths';
import type { Background } from '../../runtime/background';
import type { Engine, EngineAction } from './engine';
import { currentGraph, tilesOf } from './graph';
import { serviceConfig } from './valhalla-config';

export interface EngineQuestion {
  id: number;
  action: EngineAction;
  request: object;
}
export interface EngineAnswer {
  id: number;
  result: unknown;
}

const LOOK_FOR_GRAPH_MS = 2 * SECOND;

function startProcess(graph: string) {
  const child = fork(routingProcessFile, [JSON.stringify(serviceConfig(tilesOf(graph)))], {
    cwd: dirname(routingProcessFile),
    execArgv: routingProcessFile.endsWith('.ts') ? ['--import', 'tsx'] : [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const waiting = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
  let lastId = 0;

  const stop = () => void child.kill('SIGKILL');
  child.on('error', stop);
  child.on('message', ({ id, result }: EngineAnswer) => waiting.get(id)?.resolve(result));
  child.on('close', (code, signal) => {
    for (const asked of waiting.values())
      asked.reject(new Error(`The routing process ended (${signal ?? code}).`));
  });

  const ask: Engine['ask'] = (action, request, signal) => {
    const id = ++lastId;
    // A process that hangs is as good as dead.
    signal.addEventListener('abort', stop);
    return new Promise((resolve, reject) => {
      waiting.set(id, { resolve, reject });
      child.send({ id, action, request } satisfies EngineQuestion);
    }).finally(() => {
      waiting.delete(id);
      signal.removeEventListener('abort', stop);
    });
  };
  return { ask, stop, isAlive: () => child.connected };
}

/** Valhalla in a child process, started again after it dies and whenever an import leaves a new graph. */
export async function localEngine(roadsFolder: string, background: Background): Promise<Engine> {
  let graph: string | null = null;
  let running: ReturnType<typeof startProcess> | null = null;

  async function followImports() {
    const latest = await currentGraph(roadsFolder);
    if (latest === graph) return;
    graph = latest;
    running?.stop();
    running = graph ? startProcess(graph) : null;
  }
  await followImports();
  background.every(LOOK_FOR_GRAPH_MS, 'look for a new road graph', followImports);
  background.onClose(() => running?.stop());

  return {
    edition: () => graph,
    ask(action, question, signal) {
      if (graph && !running?.isAlive()) running = startProcess(graph);
      return running?.ask(action, question, signal) ?? Promise.resolve(null);
    },
  };
}
