import { createContext, useContext, useRef, type ComponentProps, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { space, useLayout } from '@/ui';

export type ViewHandle = ComponentRef<typeof View>;

const BringToTop = createContext<((field: ViewHandle | null) => void) | undefined>(undefined);

export const useBringToTop = () => useContext(BringToTop);

/** Scrolls a form with address fields. On a phone the focused one goes to the top, or the keyboard would hide its list. */
export function AddressScrollView({
  contentContainerStyle,
  children,
}: Pick<ComponentProps<typeof ScrollView>, 'contentContainerStyle' | 'children'>) {
  const { isPhone } = useLayout();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewHandle>(null);

  function bringToTop(field: ViewHandle | null) {
    if (!isPhone || !content.current) return;
    field?.measureLayout(content.current, (_left, top) => scroller.current?.scrollTo({ y: top - space.sm }));
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <BringToTop value={bringToTop}>{children}</BringToTop>
      </View>
    </ScrollView>
  );
}
