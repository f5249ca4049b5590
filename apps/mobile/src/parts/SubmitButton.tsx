import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/sync';
import { MainButton, Text } from '@/ui';

/** The main button of a change that is never queued, so it says why it is off without a connection. */
export function SubmitButton({ disabled, ...button }: ComponentProps<typeof MainButton>) {
  const { t } = useTranslation('job');
  const isOnline = useOnline();
  return (
    <>
      {!isOnline && (
        <Text variant="small" color="warning" style={{ alignSelf: 'center' }}>
          {t('needsConnection')}
        </Text>
      )}
      <MainButton {...button} disabled={!isOnline || disabled} />
    </>
  );
}
