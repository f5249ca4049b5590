import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChipGroupProps } from '../controls/Chip';
import { Icon } from '../display/Icon';
import { OptionRows } from '../controls/rows';
import { Sheet } from '../sheet/Sheet';
import { Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';
import { useControlStyles } from './control-styles';
import { Field, type FieldProps } from './Field';

interface SelectProps<Value> extends FieldProps, ChipGroupProps<Value> {
  /** Takes the place of the plain rows. */
  list?: (close: () => void) => ReactNode;
}

/** One choice among more options than fit as chips. */
export function Select<Value>({ options, value, onChange, list, ...field }: SelectProps<Value>) {
  const { t } = useTranslation();
  const control = useControlStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? t('choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[control.box, !!field.error && control.invalid]}
      >
        <Row grow justify="space-between">
          <Text color={chosen ? 'text' : 'textMuted'} numberOfLines={1} style={{ flexShrink: 1 }}>
            {shown}
          </Text>
          <Icon as={ChevronDown} color="textMuted" />
        </Row>
      </Touchable>
      <Sheet width="narrow" open={isOpen} title={field.label} onClose={() => setOpen(false)}>
        {list?.(() => setOpen(false)) ?? (
          <OptionRows
            autoFocus
            label={field.label}
            options={options.map(({ label, ...option }) => ({ ...option, title: label }))}
            value={value}
            onChange={onChange}
            onPressed={() => setOpen(false)}
          />
        )}
      </Sheet>
    </Field>
  );
}
