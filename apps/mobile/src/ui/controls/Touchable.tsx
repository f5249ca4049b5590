import { Link, type Href } from 'expo-router';
import { useState, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<React.ComponentRef<typeof View>>;
  onPress?: () => void;
  /** Makes it a real link, which can be opened in a new tab. */
  href?: Href;
  style?: StyleProp<ViewStyle>;
  /** Applied under the pointer or the finger. By default the ground darkens. */
  activeStyle?: StyleProp<ViewStyle>;
}

const ROLES_TICKED_WITH_SPACE = new Set(['checkbox', 'radio', 'switch', 'tab']);

/** The base of everything that can be pressed. */
export function Touchable({ href, role = 'button', style, activeStyle, onPress, ...props }: TouchableProps) {
  const styles = useStyles();
  const [isHovered, setHovered] = useState(false);
  const [isPressed, setPressed] = useState(false);
  const isActive = (isHovered || isPressed) && !props.disabled;
  const layers = [style, isActive && (activeStyle ?? styles.active), isPressed && styles.pressed];

  const pressable = (
    <Pressable
      role={href ? 'link' : role}
      onPress={onPress && (() => onPress())}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      // react-native-web answers the space bar on buttons only.
      onKeyDown={(event) => {
        if (event.nativeEvent.key !== ' ' || !ROLES_TICKED_WITH_SPACE.has(role) || props.disabled) return;
        event.preventDefault();
        onPress?.();
      }}
      {...props}
      // A link merges its child's style as one object.
      style={href ? StyleSheet.flatten(layers) : layers}
    />
  );
  return href ? (
    <Link href={href} asChild>
      {pressable}
    </Link>
  ) : (
    pressable
  );
}

const useStyles = makeStyles(({ colors }) => ({
  active: { backgroundColor: colors.hover },
  pressed: { opacity: 0.85 },
}));
