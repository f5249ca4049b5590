import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_STOPS } from '@taxi/domain/jobs/inputs';
import { Button, Chip, Column, Fact, IconButton, makeStyles, Row, Text } from '@/ui';
import { BLANK_STOP, type RequestControl, type Stop } from './values';

type Props = {
  control: RequestControl;
  /** The addresses of the stops that the taxi has reached, which stay as they are. */
  reached: string[];
  placeField: (stop: Stop) => ReactNode;
};

/** Everywhere that the ride goes after its pickup. */
export function StopFields({ control, reached, placeField }: Props) {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'stops' });
  const provisional = useController({ control, name: 'destProvisional' }).field;
  return (
    <>
      {fields.map(({ id, address }, index) => {
        const number = index + 1;
        return address === reached[index] ? (
          <Fact key={id} label={t('stop.numbered', { number })}>
            {address}
          </Fact>
        ) : (
          <Row key={id} gap="xs" align="flex-start">
            <Column grow>{placeField(index)}</Column>
            <Row style={styles.buttons}>
              {index > reached.length && (
                <IconButton
                  icon={ArrowUp}
                  label={t('stop.earlier', { number })}
                  onPress={() => swap(index, index - 1)}
                />
              )}
              <IconButton icon={X} label={t('stop.remove', { number })} onPress={() => remove(index)} />
            </Row>
          </Row>
        );
      })}
      <Column gap="sm">
        {placeField('dest')}
        <Row wrap>
          {fields.length < MAX_STOPS && (
            <Button
              icon={Plus}
              label={t('stop.add')}
              onPress={() => append(BLANK_STOP, { focusName: `stops.${fields.length}.address` })}
            />
          )}
          <Chip
            icon={CircleDashed}
            label={t('provisional.label')}
            selected={provisional.value}
            onPress={() => provisional.onChange(!provisional.value)}
          />
        </Row>
        {provisional.value && (
          <Text variant="small" color="textMuted">
            {t('provisional.hint')}
          </Text>
        )}
      </Column>
    </>
  );
}

const useStyles = makeStyles(({ space, type }) => ({
  // Level with the input, under its label.
  buttons: { gap: 0, marginTop: Number(type.smallStrong.lineHeight) + space.xs },
}));
