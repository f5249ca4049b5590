import { Navigator, router, type Href } from 'expo-router';
import { useEffect, useRef, type CSSProperties } from 'react';
import { View } from 'react-native';
import { isDetail } from './screen-access';

const SCREEN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
};
// Still laid out, or its lists would lose their scroll position.
const COVERED: CSSProperties = { ...SCREEN, visibility: 'hidden' };

export function ScreenStack() {
  return (
    <Navigator>
      <OpenScreens />
    </Navigator>
  );
}

/**
 * A list stays mounted under the screens opened from it, so that Back finds it as it was. Whatever came
 * before it is left to the browser's history, or screens would pile up through a shift.
 */
function OpenScreens() {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const visited = state.routes.slice(0, state.index + 1);
  const open = visited.slice(
    Math.max(
      0,
      visited.findLastIndex(({ name }) => !isDetail(`/${name}`)),
    ),
  );
  const frontKey = open.at(-1)?.key;

  // So that the Tab key goes on into the new screen, and not through the whole navigation first.
  const front = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const focused = document.activeElement;
    if (!front.current?.contains(focused) && !focused?.closest('[aria-modal]')) front.current?.focus();
  }, [frontKey]);

  return (
    <NavigationContent>
      <View style={{ flex: 1 }}>
        {open.map((route) => (
          <div
            key={route.key}
            tabIndex={-1}
            {...(route.key === frontKey ? { ref: front, style: SCREEN } : { style: COVERED })}
          >
            {descriptors[route.key]?.render()}
          </div>
        ))}
      </View>
    </NavigationContent>
  );
}

export const goTo = (href: Href) => router.navigate(href);

export const leadingTo = (href: Href) => ({ href });
