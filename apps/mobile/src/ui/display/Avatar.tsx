import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from '../theme/theme';

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();

/** Without a name it is someone who has been invited and has not joined yet. */
export function Avatar({ name }: { name?: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      {name === undefined ? (
        <Icon as={Mail} size={16} color="textMuted" />
      ) : (
        <Text variant="smallStrong" allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  avatar: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.rule,
    borderRadius: radius,
  },
}));
