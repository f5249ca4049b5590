import { addMonths, Month } from '@taxi/domain/billing/month';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Badge, IconButton, makeStyles, Row, Text, useShortcut } from '@/ui';
import { useOrganisationDay } from './queries';

/** The month in the URL, or else this one. */
export function useMonthParam(): Month {
  const { today } = useOrganisationDay();
  return Month.safeParse(useLocalSearchParams().month).data ?? today.slice(0, 7);
}

export function MonthSwitch({ month, closed }: { month: string; closed?: boolean }) {
  const { t } = useTranslation(['billing', 'common']);
  const styles = useStyles();
  const name = useFormat().monthTitle(month);
  const step = (months: number) => () =>
    router.setParams({ month: addMonths(month, months), with: undefined });
  useShortcut('ArrowLeft', t('common:calendar.previousMonth'), step(-1));
  useShortcut('ArrowRight', t('common:calendar.nextMonth'), step(1));
  return (
    <Row gap="xs" style={styles.months}>
      <IconButton icon={ChevronLeft} label={t('common:calendar.previousMonth')} onPress={step(-1)} />
      <Text variant="heading" level={2} align="center" style={styles.month}>
        {name}
      </Text>
      <IconButton icon={ChevronRight} label={t('common:calendar.nextMonth')} onPress={step(1)} />
      {closed !== undefined && (
        <Badge
          tone={closed ? 'success' : 'neutral'}
          icon={closed ? Lock : undefined}
          label={t(closed ? 'statements.closed' : 'statements.open')}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  months: {
    paddingLeft: gutter - space.md,
    paddingRight: gutter,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  month: { minWidth: 140, flexShrink: 1 },
}));
