import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Column, makeStyles, Row, Text, toastError } from '@/ui';
import { FINDINGS } from './findings';
import { useSoundTrial } from './probes';
import type { Check } from './types';

const LOOKS = {
  passed: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'warning', icon: TriangleAlert },
  open: { tone: 'neutral', icon: CircleDashed },
  trying: { tone: 'info', icon: CircleDashed },
} as const;

export const verdictOf = ({ finding }: Check) => (finding ? FINDINGS[finding].verdict : 'trying');

export function CheckRow({ check }: { check: Check }) {
  const { t } = useTranslation(['phoneCheck', 'common']);
  const styles = useStyles();
  const { name, finding, retry } = check;
  const verdict = verdictOf(check);
  const remedy = finding && FINDINGS[finding].remedy;

  const buttons = [
    remedy && { label: t(`remedy.${remedy.label}`), run: remedy.run },
    verdict === 'failed' &&
      retry &&
      !finding?.endsWith('_undecided') && { label: t('common:retry'), run: retry },
    finding === 'sound_played' && { label: t('heard'), run: () => useSoundTrial.setState('heard') },
    finding === 'sound_played' && { label: t('unheard'), run: () => useSoundTrial.setState('unheard') },
  ].filter((button) => !!button);

  return (
    <Column testID={`check-${name}`} gap="xs" style={styles.row}>
      <Row justify="space-between">
        <Text variant="bodyStrong" level={2} style={styles.title}>
          {t(`check.${name}`)}
        </Text>
        <Badge {...LOOKS[verdict]} label={t(`verdict.${verdict}`)} />
      </Row>
      <Text variant="small" color="textMuted" aria-live="polite">
        {finding ? t(`finding.${finding}`) : t('waiting')}
      </Text>
      {buttons.length > 0 && (
        <Row wrap style={styles.buttons}>
          {buttons.map(({ label, run }) => (
            <Button key={label} label={label} onPress={() => void Promise.resolve(run()).catch(toastError)} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  title: { flexShrink: 1 },
  buttons: { marginTop: space.xs },
}));
