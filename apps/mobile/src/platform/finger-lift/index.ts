/** A phone's press already comes as the finger lifts. */
export const onFingerLift = (_handler: () => void): object => ({});
