import { usePathname } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  isPending,
  useIsQueueStalled,
  useOnline,
  useOutdated,
  useOutgoing,
  useQueuedActions,
  useUnsentForms,
} from '@/sync';
import { Icon, makeStyles, Text, Touchable, useTheme, type IconSource } from '@/ui';

/** Shows while anything stands between the user's taps and the server. Each line leads to "Not sent". */
export function OfflineBar() {
  const { t } = useTranslation('sync');
  const online = useOnline();
  const outdated = useOutdated();
  const isStalled = useIsQueueStalled();
  const actions = useQueuedActions();
  const outgoing = useOutgoing();
  const pending = actions.filter(isPending).length + outgoing.filter(({ refusal }) => !refusal).length;
  const path = usePathname();
  const formsLeft = useUnsentForms().filter(({ job }) => path !== `/jobs/${job.id}/completion`);
  const notSent = actions.length + outgoing.length - pending + formsLeft.length;
  return (
    <View role="status">
      {!online && <Line tone="warning" icon={WifiOff} text={t('offline', { count: pending })} />}
      {outdated && <Line tone="danger" icon={CircleAlert} text={t(`outdated.${outdated}`)} />}
      {online && !outdated && isStalled && pending > 0 && (
        <Line tone="warning" icon={RefreshCw} text={t('retrying', { count: pending })} />
      )}
      {notSent > 0 && <Line tone="danger" icon={CircleAlert} text={t('notSent.count', { count: notSent })} />}
    </View>
  );
}

function Line({ tone, icon, text }: { tone: 'warning' | 'danger'; icon: IconSource; text: string }) {
  const styles = useStyles();
  const fill = { backgroundColor: useTheme().colors[`${tone}Fill`] };
  return (
    <Touchable href="/not-sent" style={[styles.line, fill]} activeStyle={fill}>
      <Icon as={icon} color={tone} />
      <Text variant="smallStrong" color={tone} style={styles.text}>
        {text}
      </Text>
      <Icon as={ChevronRight} color={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ controlHeight, gutter, space }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: controlHeight,
    paddingHorizontal: gutter,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
}));
