import { Vibration } from 'react-native';

/** A phone's sound comes with the notification, which follows the user's settings for it. */
export const ring = () => Vibration.vibrate([0, 250, 150, 250]);

/** True while a browser keeps the page silent. */
export const useNeedsClickToRing = (): boolean => false;
