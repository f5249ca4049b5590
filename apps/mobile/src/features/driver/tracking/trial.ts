import { SECOND } from '@taxi/domain/common/time';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** A phone lets any app run for a few seconds after it leaves the screen, so an earlier fix proves nothing. */
const PROOF_AFTER_MS = 10 * SECOND;
const GIVE_UP_AFTER_MS = 20 * SECOND;

type TrialState = 'untried' | 'running' | 'passed' | 'failed';

/** Tries whether fixes keep coming behind other apps. Its fixes stay on the phone. */
export const useBackgroundTrial = create<TrialState>(() => 'untried');

let leftAt: number | undefined;
let stopListening: (() => void) | undefined;

const hasBeenAway = (ms: number) => leftAt !== undefined && Date.now() - leftAt >= ms;

export function endBackgroundTrial(outcome: Exclude<TrialState, 'running'> = 'untried') {
  stopListening?.();
  leftAt = undefined;
  useBackgroundTrial.setState(outcome);
}

export function startBackgroundTrial() {
  endBackgroundTrial();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt ??= Date.now();
    if (state !== 'active') return;
    if (hasBeenAway(GIVE_UP_AFTER_MS)) endBackgroundTrial('failed');
    leftAt = undefined;
  });
  stopListening = () => subscription.remove();
  useBackgroundTrial.setState('running');
}

export function noteFixForTrial() {
  if (AppState.currentState === 'background' && hasBeenAway(PROOF_AFTER_MS)) endBackgroundTrial('passed');
}
