import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

export {
  View as BottomSheetFooter,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

/** The real sheet waits for layout and gestures, which only a phone has. The app mounts it only while open. */
export default function BottomSheet(props: { footerComponent: ComponentType; children: ReactNode }) {
  const { footerComponent: Footer, children } = props;
  return (
    <View>
      {children}
      <Footer />
    </View>
  );
}
