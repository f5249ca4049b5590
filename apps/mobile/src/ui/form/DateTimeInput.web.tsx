import { toInstant, wallClock } from '@taxi/domain/common/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readTime } from '@/i18n/typed-date';
import { useCalendar } from '@/i18n/use-calendar';
import { useFormatIn } from '@/i18n/use-format';
import { IconButton } from '../controls/Button';
import { Sheet } from '../sheet/Sheet';
import { Column, Row } from '../layout/stacks';
import { makeStyles } from '../theme/theme';
import { partsOf, valueOf, valueOfParts, type DateTimeInputProps, type Parts } from './date-time-value';
import { Field } from './Field';
import { Input } from './Input';
import { MonthGrid } from './MonthGrid';
import { useTypedValue } from './use-typed-value';

/** Typed, with a calendar beside it. The browser's own fields would follow its language and clock, not ours. */
export function DateTimeInput({
  mode = 'datetime',
  timeZone,
  value,
  onChange,
  ref,
  ...field
}: DateTimeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const calendar = useCalendar();
  const noteId = useId();
  const [opened] = useState(() => toInstant(Date.now()));
  const today = timeZone ? wallClock(opened, timeZone).date : valueOf(new Date(opened), 'date');
  const { zoneNote } = useFormatIn(timeZone, timeZone && value ? value : opened);
  const [showsCalendar, setShowsCalendar] = useState(false);

  // An instant is null until it has both its parts, and the one that it has must stay in view.
  const [unfinished, setUnfinished] = useState<Parts>({ day: today, time: null });
  const parts = !value && mode === 'datetime' ? unfinished : partsOf(value, mode, timeZone);
  function change(part: Partial<Parts>) {
    const changed = { ...parts, ...part };
    setUnfinished(changed);
    onChange(valueOfParts(changed, mode, timeZone));
  }

  const day = useTypedValue({
    value: parts.day,
    onChange: (chosen) => change({ day: chosen }),
    read: (typed) => calendar.read(typed, today),
    write: calendar.day,
  });
  const time = useTypedValue({
    value: parts.time,
    onChange: (chosen) => change({ time: chosen }),
    read: readTime,
  });

  const error = day.isUnreadable
    ? t('calendar.unreadableDay')
    : time.isUnreadable
      ? t('calendar.unreadableTime')
      : field.error;
  const box = { hideLabel: true, error, 'aria-describedby': error || field.hint ? noteId : undefined };
  return (
    <Field
      {...field}
      label={zoneNote ? `${field.label} (${zoneNote})` : field.label}
      error={error}
      noteId={noteId}
    >
      <Row>
        {mode !== 'time' && (
          <Column style={styles.day}>
            <Input
              {...box}
              {...day.input}
              ref={mode === 'date' ? ref : undefined}
              label={mode === 'date' ? field.label : t('calendar.dayOf', { label: field.label })}
              placeholder={t('calendar.dayPattern')}
              style={styles.beforeButton}
            />
            {/* Not a stop for the Tab key: whoever is on the keyboard types the day. */}
            <IconButton
              icon={CalendarDays}
              label={t('calendar.open', { label: field.label })}
              tabIndex={-1}
              style={styles.button}
              activeStyle={styles.pressed}
              onPress={() => setShowsCalendar(true)}
            />
          </Column>
        )}
        {mode !== 'date' && (
          <Column grow>
            <Input
              {...box}
              {...time.input}
              ref={ref}
              kind="integer"
              label={field.label}
              placeholder="hh:mm"
            />
          </Column>
        )}
      </Row>
      <Sheet width="narrow" open={showsCalendar} title={field.label} onClose={() => setShowsCalendar(false)}>
        <MonthGrid
          value={parts.day}
          today={today}
          onChoose={(chosen) => {
            day.choose(chosen);
            setShowsCalendar(false);
          }}
        />
      </Sheet>
    </Field>
  );
}

const useStyles = makeStyles(({ controlHeight }) => ({
  day: { flex: 1.5, minWidth: 0 },
  beforeButton: { paddingRight: controlHeight },
  button: { position: 'absolute', right: 0 },
  pressed: { opacity: 0.6 },
}));
