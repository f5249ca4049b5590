import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { baseOf } from '@taxi/domain/directory/coverage';
import { ProviderPicker } from '@/parts/providers/ProviderPicker';
import { useReasons } from '@/parts/providers/use-reasons';
import { Badge, Banner, Button, Column, Field, makeStyles, Row, Sheet, Text, Touchable } from '@/ui';
import { useProviderChoice } from './provider-choice';
import type { RequestControl } from './values';

export function ProviderField({ control }: { control: RequestControl }) {
  const { t } = useTranslation(['directory', 'job']);
  const styles = useStyles();
  const reasonsOf = useReasons();
  const [isPicking, setPicking] = useState(false);
  const {
    field: { ref: focusRef, onChange },
    fieldState,
  } = useController({ control, name: 'providerOrgId' });
  const { directory, ranked, demand, isRanked, suggested, chosen } = useProviderChoice(control);
  const quote = ranked.find(({ providerOrgId }) => providerOrgId === chosen?.providerOrgId);
  const reasons = chosen && reasonsOf(chosen, demand, quote);
  const best = suggested && baseOf(suggested) ? suggested : undefined;
  const shown = chosen?.name ?? t(isRanked ? 'choice.choose' : 'choice.waiting');

  return (
    <Field
      label={t('job:provider')}
      hint={best && best === chosen ? t('choice.best') : undefined}
      error={fieldState.error && !chosen ? t('choice.choose') : undefined}
    >
      <Touchable
        ref={focusRef}
        testID="provider"
        aria-label={`${t('job:provider')}: ${shown}`}
        onPress={() => setPicking(true)}
        style={styles.box}
      >
        <Column grow gap="xxs">
          <Text variant={chosen ? 'bodyStrong' : 'body'} color={chosen ? 'text' : 'textMuted'}>
            {shown}
          </Text>
          {!!reasons?.facts && (
            <Text variant="small" color="textMuted">
              {reasons.facts}
            </Text>
          )}
          {!!reasons?.obstacles.length && (
            <Row wrap gap="xs">
              {reasons.obstacles.map((label) => (
                <Badge key={label} tone="warning" label={label} />
              ))}
            </Row>
          )}
        </Column>
        {chosen && <Text variant="smallStrong">{t('choice.change')}</Text>}
      </Touchable>
      {isRanked && !chosen && (
        <Banner tone="danger" title={t('choice.nobody')} message={t('choice.nobodyHint')} />
      )}
      {best && best !== chosen && (
        <Button
          variant="ghost"
          label={t('choice.useBest', { name: best.name })}
          onPress={() => onChange(null)}
        />
      )}
      {isPicking && (
        <Sheet title={t('choice.choose')} onClose={() => setPicking(false)}>
          <ProviderPicker
            providers={directory}
            ranked={ranked}
            demand={demand}
            onPick={(providerOrgId) => {
              onChange(providerOrgId);
              setPicking(false);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, radius, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: controlHeight,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius,
  },
}));
