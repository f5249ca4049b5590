import { Component, useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Layer } from '../layout/layers';
import type { OverlayProps } from './types';

type Entry = OverlayProps & { onError: (error: unknown) => void };

/** In the order in which they opened. */
const useOverlays = create<{ open: ReadonlyMap<string, Entry> }>(() => ({ open: new Map() }));

function change(edit: (open: Map<string, Entry>) => unknown) {
  const open = new Map(useOverlays.getState().open);
  edit(open);
  useOverlays.setState({ open });
}

/**
 * Covers the app with its children, for as long as it is mounted. They are drawn by `OverlayHost`, so they
 * get the app's contexts, and none that a screen provides.
 */
export function Overlay(props: OverlayProps) {
  const id = useId();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => change((open) => open.delete(id));
  }, [id]);
  useLayoutEffect(() => {
    change((open) => open.set(id, { ...props, onError: (error) => setFailure({ error }) }));
  }, [id, props]);

  if (failure) throw failure.error;
  return null;
}

/**
 * Stacks every overlay as a plain view, which turns with the app. Native modals will not do: on iOS, closing
 * two at once or swapping one for another can leave an invisible one that swallows every touch.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const entries = [...useOverlays(({ open }) => open)];
  const front = entries.at(-1)?.[1];

  useEffect(() => {
    if (!front) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      front.onRequestClose();
      return true;
    });
    return () => back.remove();
  }, [front]);

  // Without `collapsable`, a view that gains an accessibility prop is rebuilt, and its native screens with it.
  return (
    <>
      <View collapsable={false} aria-hidden={front !== undefined} style={styles.page}>
        {children}
      </View>
      {entries.map(([id, entry]) => (
        <View
          key={id}
          collapsable={false}
          role="dialog"
          aria-label={entry.label}
          aria-hidden={entry !== front}
          onAccessibilityEscape={entry.onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          <ErrorRelay onError={entry.onError}>
            <Layer>{entry.children}</Layer>
          </ErrorRelay>
        </View>
      ))}
    </>
  );
}

/** Hands a crash back to the screen that opened the overlay, whose own boundary shows it. */
class ErrorRelay extends Component<Pick<Entry, 'onError' | 'children'>> {
  override state = { hasFailed: false };
  static getDerivedStateFromError = () => ({ hasFailed: true });

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

const styles = StyleSheet.create({ page: { flex: 1 } });
