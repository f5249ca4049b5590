import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { copyAndSay } from './copy-and-say';
import { Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { makeStyles } from '../theme/theme';

/** A short code, large enough to read out over the phone. */
export function CopyableCode({ code }: { code: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap justify="space-between" style={styles.well}>
      <Text selectable variant="title" testID="code" style={styles.code}>
        {code}
      </Text>
      <Button icon={Copy} label={t('copy')} onPress={() => copyAndSay(code)} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  well: { padding: space.sm, paddingLeft: space.lg, backgroundColor: colors.sunken, borderRadius: radius },
  code: { letterSpacing: 3, fontVariant: ['tabular-nums'] },
}));
