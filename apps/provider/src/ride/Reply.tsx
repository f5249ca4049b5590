import type { Job } from '@taxi/domain/jobs/model';
import { checkFields, type FieldError } from '@taxi/domain/common/field-errors';
import { MessageText } from '@taxi/domain/messages/model';
import { phrasesFor } from '@taxi/domain/messages/phrases';
import { useRef, useState } from 'preact/hooks';
import { Field, onSubmit } from '../form';
import { useWords } from '../words';
import { queuesOf } from './device';
import { shrinkPhoto } from './shrink-photo';

/** A message or a photo for the company, through the app's own outbox. */
export function Reply({ job }: { job: Job }) {
  const { texts, language } = useWords();
  const { outbox, state } = queuesOf(job.id);
  const { outgoing } = state.use();
  const picker = useRef<HTMLInputElement>(null);
  const [isOpen, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [errors, setErrors] = useState<FieldError[]>();
  const [outcome, setOutcome] = useState<'sent' | 'failed'>();
  const progress = outcome !== 'failed' && outgoing.some(({ refusal }) => !refusal) ? 'waiting' : outcome;
  const refused = outgoing.filter(({ refusal }) => refusal);

  const follow = (storing: Promise<unknown>) =>
    void storing.then(
      () => setOutcome('sent'),
      () => setOutcome('failed'),
    );
  const say = (words: string) => outbox.add(job, { kind: 'message', text: words, shared: true });

  function sendTyped() {
    const checked = checkFields(MessageText, { text });
    setErrors(checked.errors);
    if (checked.value) follow(say(checked.value.text).then(() => setText('')));
  }

  function sendChosen(input: HTMLInputElement) {
    const file = input.files?.[0];
    if (file) follow(shrinkPhoto(file).then((base64) => outbox.addPhoto(job, base64)));
    input.value = '';
  }

  return (
    <>
      <button className="quiet" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
        {texts.reply.open}
      </button>
      {isOpen && (
        <form className="well" onSubmit={onSubmit(sendTyped)}>
          <div className="chips">
            {phrasesFor(job.status, language).map((phrase) => (
              <button
                key={phrase}
                type="button"
                onClick={({ detail: taps }) => taps < 2 && follow(say(phrase))}
              >
                {phrase}
              </button>
            ))}
          </div>
          <Field name="text" label={texts.reply.message} value={text} onValue={setText} errors={errors} />
          <div className="row">
            <button type="button" className="button" onClick={() => picker.current?.click()}>
              {texts.reply.photo}
            </button>
            <button className="button">{texts.reply.send}</button>
          </div>
          <input
            ref={picker}
            hidden
            type="file"
            accept="image/*"
            onChange={(event) => sendChosen(event.currentTarget)}
          />
        </form>
      )}
      {progress && refused.length === 0 && <p role="status">{texts.reply[progress]}</p>}
      {refused.map((item) => (
        <div key={item.id} className="warning" role="alert">
          {texts.reply.refused} {item.content.kind === 'message' ? item.content.text : texts.reply.photo}
          <button className="quiet" onClick={() => outbox.discard(item).then(() => setOutcome(undefined))}>
            {texts.reply.discard}
          </button>
        </div>
      ))}
    </>
  );
}
