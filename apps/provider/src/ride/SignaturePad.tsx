import { addInk, fittedPath, type InkPoint, pathOf } from '@taxi/client/completion/signature-path';
import { SIGNATURE_BOX } from '@taxi/domain/jobs/inputs';
import type { TargetedPointerEvent } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { useWords } from '../words';

const { width } = SIGNATURE_BOX;

export function SignaturePad({ value, onValue }: { value: string; onValue: (path: string) => void }) {
  const { completion: texts } = useWords().texts;
  const ink = useRef<readonly InkPoint[]>([]);
  const [shown, show] = useState(value);
  // A signature from before a reload cannot be added to, and a stray touch must not replace it.
  const [isKept, setKept] = useState(Boolean(value));

  function draw({
    type,
    currentTarget: pad,
    pointerId,
    clientX,
    clientY,
  }: TargetedPointerEvent<SVGSVGElement>) {
    const startsStroke = type === 'pointerdown';
    if (startsStroke) pad.setPointerCapture(pointerId);
    if (!pad.hasPointerCapture(pointerId)) return;
    const box = pad.getBoundingClientRect();
    const zoom = width / box.width;
    ink.current = addInk(ink.current, {
      x: (clientX - box.x) * zoom,
      y: (clientY - box.y) * zoom,
      startsStroke,
    });
    show(pathOf(ink.current));
  }

  function clear() {
    ink.current = [];
    show('');
    setKept(false);
    onValue('');
  }

  return (
    <div className="field">
      <span>{texts.signature}</span>
      <svg
        className={isKept ? 'pad kept' : 'pad'}
        role="img"
        aria-label={texts.signature}
        viewBox={`0 0 ${width} ${width / 2}`}
        onPointerDown={draw}
        onPointerMove={draw}
        onLostPointerCapture={() => onValue(fittedPath(ink.current))}
      >
        <path d={shown} />
      </svg>
      <button type="button" className="quiet" onClick={clear}>
        {texts.clear}
      </button>
    </div>
  );
}
