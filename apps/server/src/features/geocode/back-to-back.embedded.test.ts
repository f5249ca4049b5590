import { expect, test } from 'vitest';
import { backToBack } from './back-to-back';

test('all waiting work is done before any is answered, and one failure spoils no other', async () => {
  const withOthers = backToBack();
  const events: string[] = [];
  const ask = (name: string) =>
    withOthers(() => {
      events.push(`work ${name}`);
      if (name === 'b') throw new Error(name);
    }).then(
      () => events.push(`answer ${name}`),
      () => events.push(`refuse ${name}`),
    );
  await Promise.all(['a', 'b', 'c'].map(ask));
  await ask('d');
  expect(events).toEqual([
    'work a',
    'work b',
    'work c',
    'answer a',
    'refuse b',
    'answer c',
    'work d',
    'answer d',
  ]);
});
