import { DriverStep, type JobStatus } from '@taxi/domain/jobs/status';
import { View } from 'react-native';
import { makeStyles, Row } from '@/ui';

const STEPS: JobStatus[] = ['assigned', ...DriverStep.options];

/** How far along the ride is, to be read from arm's length. The status beside it says the same in words. */
export function StepsTaken({ status }: { status: JobStatus }) {
  const styles = useStyles();
  const current = STEPS.indexOf(status);
  return (
    <Row aria-hidden gap="xs">
      {STEPS.map((step, index) => (
        <View key={step} style={[styles.step, index <= current && styles.taken]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flex: 1, height: 6, backgroundColor: colors.rule },
  taken: { backgroundColor: colors.info },
}));
