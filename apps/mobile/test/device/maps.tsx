import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

export { View as Circle, View as Marker, View as Polyline } from 'react-native';

export default function Map({ ref, children }: { ref?: Ref<object>; children?: ReactNode }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {}, fitToCoordinates() {} }));
  return <View>{children}</View>;
}
