// Valhalla runs in this process of its own, because a fault in it ends the whole process and its calls fill libuv's threads.
import { Actor } from '@valhallajs/valhallajs';
import type { EngineAnswer, EngineQuestion } from './core/roads/local-engine';

const actor = new Actor(process.argv[2] ?? '');
const answer = (message: EngineAnswer) => process.send?.(message);

process.on('disconnect', () => process.exit());
process.on('message', ({ id, action, request }: EngineQuestion) => {
  (action === 'route' ? actor.route(request) : actor.matrix(request)).then(
    (result) => answer({ id, result }),
    () => answer({ id, result: null }),
  );
});
