const NOTES_HZ = [880, 1175];
const NOTE_GAP_S = 0.18;
const FADE_S = 0.7;

let audio: AudioContext | undefined;

/** A two-note chime. Browsers keep a page silent until it has been clicked or typed in once. */
export function ring() {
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
