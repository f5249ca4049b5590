import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme';
import type { PanelProps } from './types';

/** A panel over the window or, when `docked`, along its bottom edge. */
export function DialogPanel({
  header,
  footer,
  dismissible,
  onClose,
  docked,
  width,
  children,
}: PanelProps & { docked?: boolean }) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.window, docked && styles.dockedWindow, { paddingLeft: left, paddingRight: right }]}
    >
      {/* Not a Pressable, which would take the keyboard's focus: the close button serves those users. */}
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={dismissible ? onClose : undefined}
      />
      {!docked && <View style={styles.headroom} />}
      <View
        style={[styles.panel, docked ? { paddingBottom: bottom } : [styles.floating, width && styles[width]]]}
      >
        {header}
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, radius, scheme, space }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  // Hung from the top, a dialog keeps its place as an error or a list appears in it. A tall one takes this room.
  headroom: { height: '16%', flexShrink: 1, pointerEvents: 'none' },
  dockedWindow: { justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxHeight: '92%',
    backgroundColor: colors.surface,
    borderTopWidth: 4,
    borderTopColor: colors.accent,
  },
  wide: { width: '94%', maxWidth: 880 },
  narrow: { maxWidth: 400 },
  floating: {
    maxWidth: 560,
    marginBottom: space.xl,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.border : colors.rule,
  },
}));
