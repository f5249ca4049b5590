import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormatIn } from '@/i18n/use-format';
import { Icon } from '../display/Icon';
import { Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { useTheme } from '../theme/theme';
import { Touchable } from '../controls/Touchable';
import { useControlStyles } from './control-styles';
import { momentOf, valueOf, type DateTimeInputProps } from './date-time-value';
import { Field } from './Field';

/** The system's picker: wheels under the field on iOS, dialogs on Android. */
export function DateTimeInput({
  mode = 'datetime',
  timeZone,
  value,
  onChange,
  ref: _ref,
  ...field
}: DateTimeInputProps) {
  const { t } = useTranslation();
  const [opened] = useState(() => new Date().toISOString());
  const format = useFormatIn(timeZone, timeZone && value ? value : opened);
  const control = useControlStyles();
  const { scheme } = useTheme();
  const [showsWheels, setShowsWheels] = useState(false);
  const moment = value ? momentOf(value, mode) : null;
  const choose = (chosen: Date) => onChange(valueOf(chosen, mode));
  const shown = moment ? format[mode === 'datetime' ? 'dateTime' : mode](moment) : t('choose');

  function open() {
    const start = moment ?? new Date();
    if (Platform.OS === 'ios') {
      // The wheels report changes only, so what they first show has to be chosen here.
      if (!moment) choose(start);
      setShowsWheels(!showsWheels);
    } else if (mode === 'datetime') {
      askAndroid('date', start, (day) => askAndroid('time', day, choose, timeZone), timeZone);
    } else {
      askAndroid(mode, start, choose);
    }
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={open}
        style={[control.box, !!field.error && control.invalid]}
      >
        <Row grow justify="space-between">
          <Text color={moment ? 'text' : 'textMuted'}>{shown}</Text>
          <Icon as={CalendarClock} color="textMuted" />
        </Row>
      </Touchable>
      {showsWheels && moment && (
        <DateTimePicker
          display="spinner"
          mode={mode}
          value={moment}
          timeZoneName={timeZone}
          locale={format.locale}
          themeVariant={scheme}
          onValueChange={(_event, chosen) => choose(chosen)}
        />
      )}
    </Field>
  );
}

function askAndroid(
  mode: 'date' | 'time',
  value: Date,
  onChosen: (chosen: Date) => void,
  timeZoneName?: string,
) {
  DateTimePickerAndroid.open({
    mode,
    value,
    timeZoneName,
    onValueChange: (_event, chosen) => onChosen(chosen),
  });
}
