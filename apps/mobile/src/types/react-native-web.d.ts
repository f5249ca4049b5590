declare module 'react-native-web' {
  import type { ReactElement } from 'react';

  /** Creates a DOM element that takes React Native styles. */
  export function unstable_createElement(tag: string, props: Record<string, unknown>): ReactElement;
}
