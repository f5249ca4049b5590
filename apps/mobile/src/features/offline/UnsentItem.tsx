import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Signature } from '@/parts/job/Signature';
import { now, type QueuedAction } from '@/sync';
import { Column, makeStyles, RouteLine, Row, Text } from '@/ui';

type Props = Pick<QueuedAction, 'job' | 'at'> & { name: string; children: ReactNode };

/** An entry of Not sent, under its time, its name and its job. */
export function UnsentItem({ job, at, name, children }: Props) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const styles = useStyles();
  return (
    <Column role="listitem" gap="md" style={styles.item}>
      <Column>
        <Row wrap gap="md" align="baseline">
          <Text variant="figure">{format.when(at, now())}</Text>
          <Text variant="heading" level={2}>
            {name}
          </Text>
        </Row>
        {!!job.caseRef && (
          <Text variant="small" color="textMuted">
            {t('notSent.caseRef', { caseRef: job.caseRef })}
          </Text>
        )}
      </Column>
      <RouteLine from={job.pickupAddress} to={job.destAddress} />
      {children}
    </Column>
  );
}

export function DrawnSignature({ path }: { path?: string | null }) {
  const styles = useStyles();
  if (!path) return null;
  return (
    <Column style={styles.signature}>
      <Signature path={path} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  item: { paddingBottom: space.lg, borderBottomWidth: 1, borderColor: colors.rule },
  signature: { maxWidth: 240 },
}));
