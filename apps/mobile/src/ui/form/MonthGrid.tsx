import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@/i18n/typed-date';
import { useCalendar } from '@/i18n/use-calendar';
import { useFormat } from '@/i18n/use-format';
import { IconButton } from '../controls/Button';
import { Column, Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { makeStyles } from '../theme/theme';
import { Touchable } from '../controls/Touchable';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
/** As many as the longest month needs, so that the arrows stay put from one month to the next. */
const WEEKS = [0, 1, 2, 3, 4, 5];

interface MonthGridProps {
  /** Days are YYYY-MM-DD. */
  value: string | null | undefined;
  today: string;
  onChoose: (day: string) => void;
}

export function MonthGrid({ value, today, onChoose }: MonthGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const calendar = useCalendar();
  const [month, setMonth] = useState((value ?? today).slice(0, 7));
  const first = `${month}-01`;
  const firstWeekday = new Date(first).getUTCDay() || 7;
  const turn = (days: number) => () => setMonth(addDays(first, days).slice(0, 7));

  function dayCell(day: string) {
    const isChosen = day === value;
    return (
      <Touchable
        key={day}
        aria-label={calendar.day(day)}
        aria-current={day === today && 'date'}
        onPress={() => onChoose(day)}
        style={[styles.day, day === today && styles.today, isChosen && styles.chosen]}
        activeStyle={isChosen ? styles.chosen : undefined}
      >
        <Text
          variant={day.startsWith(month) ? 'bodyStrong' : 'body'}
          color={isChosen ? 'onAccent' : day.startsWith(month) ? 'text' : 'textMuted'}
        >
          {Number(day.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap="xxs">
      <Row justify="space-between">
        <IconButton icon={ChevronLeft} label={t('calendar.previousMonth')} onPress={turn(-1)} />
        <Text variant="heading" aria-live="polite">
          {format.monthTitle(month)}
        </Text>
        <IconButton icon={ChevronRight} label={t('calendar.nextMonth')} onPress={turn(31)} />
      </Row>
      <Row aria-hidden gap="xxs" style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="label" color="textMuted" align="center" style={styles.weekday}>
            {calendar.weekday(weekday)}
          </Text>
        ))}
      </Row>
      {WEEKS.map((week) => (
        <Row key={week} gap="xxs">
          {WEEKDAYS.map((weekday) => dayCell(addDays(first, week * 7 + weekday - firstWeekday)))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  weekdays: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  weekday: { flex: 1 },
  day: { flex: 1, minHeight: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radius },
  today: { borderWidth: 1, borderColor: colors.border },
  chosen: { backgroundColor: colors.accent },
}));
