import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';

// A new job's sound: a rising call, five times over. iOS plays only linear PCM of under 30 s.
const SAMPLES_PER_S = 16_000;
const CALLS = 5;
const CALL_S = 1.6;
const NOTE_GAP_S = 0.16;
/** High enough for a phone's speaker to carry over an engine. */
const NOTES_HZ = [784, 1047, 1319, 1047, 1568];

function bell(frequency: number, age: number) {
  if (age < 0) return 0;
  const phase = 2 * Math.PI * frequency * age;
  return Math.min(1, age / 0.004) * Math.exp(-6 * age) * (Math.sin(phase) + 0.35 * Math.sin(2 * phase));
}

const samples = Array.from({ length: SAMPLES_PER_S * CALLS * CALL_S }, (_, index) => {
  const time = (index / SAMPLES_PER_S) % CALL_S;
  const level = NOTES_HZ.reduce((sum, note, place) => sum + bell(note, time - place * NOTE_GAP_S), 0);
  return Math.round(31_000 * Math.tanh(1.4 * level));
});

const wave = new WaveFile();
wave.fromScratch(1, SAMPLES_PER_S, '16', samples);
writeFileSync(join(import.meta.dirname, 'sounds', 'new_job.wav'), wave.toBuffer());
