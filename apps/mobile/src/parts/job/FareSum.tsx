import type { FareQuote } from '@taxi/domain/billing/fare';
import { describeFare } from '@taxi/domain/billing/fare-text';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Column, Divider, makeStyles, Row, Text } from '@/ui';
import { useLanguage } from '@/i18n/use-language';

/** How the tariff arrives at a fare, part by part. */
export function FareSum({ quote, totalLabel }: { quote: FareQuote; totalLabel?: string }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const format = useFormat();
  return (
    <Column gap="xs" style={styles.well}>
      {describeFare(quote, useLanguage()).map(({ label, working, amountEur }, index) => (
        <Row key={index} align="flex-start">
          <Column grow>
            <Text variant="small">
              {label}{' '}
              <Text variant="small" color="textMuted">
                {working}
              </Text>
            </Text>
          </Column>
          <Text variant="small">{format.euros(amountEur)}</Text>
        </Row>
      ))}
      <Divider />
      <Row>
        <Column grow>
          <Text variant="smallStrong">{totalLabel ?? t('figures.tariffFare')}</Text>
        </Column>
        <Text variant="smallStrong">{format.euros(quote.fareEur)}</Text>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  well: { padding: space.md, borderRadius: radius, backgroundColor: colors.sunken },
}));
