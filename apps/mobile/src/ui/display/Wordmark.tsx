import { useTranslation } from 'react-i18next';
import { Chequer } from './Chequer';
import { Row } from '../layout/stacks';
import { Text } from './Text';

/** The mark and the name, for the black frame. */
export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Chequer columns={3} rows={3} cell={7} />
      <Text variant="heading">{t('appName')}</Text>
    </Row>
  );
}
