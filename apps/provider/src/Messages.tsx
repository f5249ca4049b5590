import type { Page } from '@taxi/domain/api/endpoint';
import type { LinkView } from '@taxi/domain/job-links/view';
import type { Message } from '@taxi/domain/messages/model';
import { useEffect, useState } from 'preact/hooks';
import { ask } from './link';

/** What the company has written for the provider. It is fetched whenever the job is. */
export function Messages({ view: { job, now } }: { view: LinkView }) {
  const [messages, setMessages] = useState<Message[]>([]);
  useEffect(() => {
    void ask<Page<Message>>(`/jobs/${job.id}/messages?limit=500`).then(
      ({ value }) => value && setMessages(value.items),
    );
  }, [job.id, now]);

  if (messages.length === 0) return null;
  return (
    <dl className="well" aria-live="polite">
      {messages.map(({ id, authorName, text }) => (
        <div key={id}>
          <dt>{authorName}</dt>
          <dd>{text}</dd>
        </div>
      ))}
    </dl>
  );
}
