import { useEffect } from 'react';
import { create } from 'zustand';

const NOTES_HZ = [880, 1175];
const NOTE_GAP_S = 0.18;
const FADE_S = 0.7;

let audio: AudioContext | undefined;

/** Browsers keep a page silent until it has been clicked or typed in. Safari may want that more than once. */
const isSilenced = () =>
  !navigator.userActivation.hasBeenActive || (audio !== undefined && audio.state !== 'running');

const useSilenced = create(isSilenced);

export function useNeedsClickToRing(): boolean {
  const needsClick = useSilenced();
  useEffect(() => {
    if (!needsClick) return;
    // The click may have come on another screen.
    useSilenced.setState(isSilenced());
    const listening = new AbortController();
    function unlock() {
      void audio?.resume();
      useSilenced.setState(!navigator.userActivation.hasBeenActive);
    }
    for (const type of ['click', 'keyup']) {
      window.addEventListener(type, unlock, { capture: true, signal: listening.signal });
    }
    return () => listening.abort();
  }, [needsClick]);
  return needsClick;
}

/** A two-note chime. */
export function ring() {
  useSilenced.setState(isSilenced());
  if (!navigator.userActivation.hasBeenActive) return;
  const context = (audio ??= new AudioContext());
  NOTES_HZ.forEach((frequency, index) => {
    const start = context.currentTime + index * NOTE_GAP_S;
    const note = new OscillatorNode(context, { frequency });
    const volume = new GainNode(context, { gain: 0.25 });
    volume.gain.setValueAtTime(0.25, start).exponentialRampToValueAtTime(0.001, start + FADE_S);
    note.connect(volume).connect(context.destination);
    note.start(start);
    note.stop(start + FADE_S);
  });
}
