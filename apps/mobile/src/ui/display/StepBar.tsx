import { View } from 'react-native';
import { Row } from '../layout/stacks';
import { makeStyles } from '../theme/theme';

interface StepBarProps<Step> {
  steps: readonly Step[];
  current: Step;
  /** To be read from arm's length. */
  large?: boolean;
}

/** How far along something is. Screen readers skip it, so the step must also be told in words. */
export function StepBar<Step extends string>({ steps, current, large }: StepBarProps<Step>) {
  const styles = useStyles();
  const reached = steps.indexOf(current);
  const [step, taken] = large ? [styles.largeStep, styles.largeTaken] : [styles.step, styles.taken];
  return (
    <Row aria-hidden gap={large ? 'xs' : 'xxs'}>
      {steps.map((name, index) => (
        <View key={name} style={[step, index <= reached && taken]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flex: 1, height: 4, backgroundColor: colors.rule },
  taken: { backgroundColor: colors.text },
  largeStep: { flex: 1, height: 6, backgroundColor: colors.rule },
  largeTaken: { backgroundColor: colors.info },
}));
