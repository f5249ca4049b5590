import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChipGroupProps } from '../Chip';
import { Icon } from '../Icon';
import { OptionRow } from '../rows';
import { Sheet } from '../sheet/Sheet';
import { Row } from '../stacks';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useControlStyles } from './control-styles';
import { Field, type FieldProps } from './Field';

/** One choice among more options than fit as chips. */
export function Select<Value>({ options, value, onChange, ...field }: FieldProps & ChipGroupProps<Value>) {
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
      <Sheet open={isOpen} title={field.label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={field.label}>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              title={option.label}
              selected={option === chosen}
              disabled={option.disabled}
              onPress={() => {
                onChange(option.value);
                setOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </Field>
  );
}
