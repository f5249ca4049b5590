import { Column, IconButton, makeStyles, type IconSource } from '@/ui';

export type MapButton = { icon: IconSource; label: string; onPress: () => void };

export function MapButtons({ buttons }: { buttons: MapButton[] }) {
  const styles = useStyles();
  return (
    <Column style={styles.buttons}>
      {buttons.map((button) => (
        <IconButton key={button.label} {...button} />
      ))}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  buttons: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius,
  },
}));
