import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, startTransition, use, useOptimistic, type ComponentProps } from 'react';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme';
import type { PanelProps } from './types';

// The library remounts a footer whose component changes, so its content travels by context instead.
const PanelContext = createContext<Pick<PanelProps, 'footer' | 'dismissible'> | null>(null);

export function BottomPanel({ header, footer, dismissible, onClose, children }: PanelProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <PanelContext value={{ footer, dismissible }}>
      <BottomSheet
        // Otherwise a screen reader takes the whole sheet for one control.
        accessible={false}
        enablePanDownToClose={dismissible}
        // A change of this remounts the content, which closes the keyboard. The handle still drags.
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        topInset={top}
        onClose={onClose}
        backdropComponent={Backdrop}
        footerComponent={Footer}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
          {header}
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </PanelContext>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const pressBehavior = use(PanelContext)?.dismissible ? 'close' : 'none';
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={pressBehavior}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Footer(props: BottomSheetFooterProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View style={[styles.footer, { paddingBottom: bottom }]}>{use(PanelContext)?.footer}</View>
    </BottomSheetFooter>
  );
}

/** A text input that lifts the bottom sheet around it, if there is one, above the keyboard. */
export function PanelAwareInput({ value, onChangeText, ...props }: ComponentProps<typeof TextInput>) {
  const Input = use(PanelContext) ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  // A value from outside the sheet arrives one render late, and meanwhile the old one would be written back.
  const [shown, showTyped] = useOptimistic(value);
  function handleTyping(text: string) {
    onChangeText?.(text);
    if (value !== undefined) startTransition(() => showTyped(text));
  }
  return <Input {...props} value={shown} onChangeText={handleTyping} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  background: {
    backgroundColor: colors.surface,
    borderRadius: radius,
    borderTopWidth: 4,
    borderColor: colors.accent,
  },
  handle: { backgroundColor: colors.border, borderRadius: 0 },
  footer: { backgroundColor: colors.surface },
}));
