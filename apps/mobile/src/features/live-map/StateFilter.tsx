import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { DriverOnDuty } from '@taxi/domain/api/location';
import { makeStyles, Row, Text, Touchable, useLayout } from '@/ui';
import { DRIVER_STATES, stateOf, type DriverState } from './driver-state';
import { StateDot } from './StateDot';

type Props = {
  drivers: DriverOnDuty[];
  value: DriverState | undefined;
  onChange: (state: DriverState | undefined) => void;
};

/** The map's legend, with how many drivers are in each state. Pressing one shows only those. */
export function StateFilter({ drivers, value, onChange }: Props) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { isDesk } = useLayout();
  const states = drivers.map(stateOf);

  const toggles = (
    <Row wrap={isDesk} gap="xs" role="group" aria-label={t('showOnly')} style={styles.toggles}>
      {DRIVER_STATES.map((state) => {
        const isChosen = state === value;
        const color = isChosen ? 'surface' : 'text';
        return (
          <Touchable
            key={state}
            role="checkbox"
            aria-checked={isChosen}
            onPress={() => onChange(isChosen ? undefined : state)}
            style={[styles.toggle, isChosen && styles.chosen]}
            activeStyle={isChosen ? styles.chosen : undefined}
          >
            <StateDot state={state} />
            <Text variant="small" color={color}>
              {t(`state.${state}`)}
            </Text>
            <Text variant="smallStrong" color={color}>
              {states.filter((other) => other === state).length}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  if (isDesk) return toggles;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      {toggles}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, gutter, radius, space }) => ({
  strip: { flexGrow: 0 },
  toggles: { paddingHorizontal: gutter },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: controlHeight,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius,
  },
  chosen: { backgroundColor: colors.text, borderColor: colors.text },
}));
