import type { Warning } from '@taxi/domain/billing/checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Badge, Column, Row, Text } from '@/ui';

export function WarningBadge({ warning }: { warning: Warning }) {
  const { t } = useTranslation('billing');
  return <Badge tone="warning" icon={TriangleAlert} label={t(`warning.${warning}`)} />;
}

interface ComparisonProps {
  label: string;
  declared: string;
  expected: string;
  warning: Warning | undefined;
}

function Comparison({ label, declared, expected, warning }: ComparisonProps) {
  return (
    <Column grow gap="xxs" align="flex-start">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text variant="figure">{declared}</Text>
      <Text variant="small" color="textMuted">
        {expected}
      </Text>
      {warning && <WarningBadge warning={warning} />}
    </Column>
  );
}

interface DeclaredFiguresProps {
  distanceKm: number;
  gpsKm: number | null;
  gpsEstimated?: boolean;
  fareEur: number;
  tariffFareEur: number | null;
  fixedPriceEur: number | null;
  warnings: readonly Warning[];
}

/** The driver's distance over the GPS's, and their fare over the agreed one. */
export function DeclaredFigures({
  distanceKm,
  gpsKm,
  gpsEstimated,
  fareEur,
  tariffFareEur,
  fixedPriceEur,
  warnings,
}: DeclaredFiguresProps) {
  const { t } = useTranslation('billing');
  const { euros, km } = useFormat();
  return (
    <Row gap="lg" align="flex-start">
      <Comparison
        label={t('figures.distance')}
        declared={km(distanceKm)}
        expected={
          gpsKm === null
            ? t('figures.noGps')
            : t(gpsEstimated ? 'figures.gpsEstimated' : 'figures.gps', { value: km(gpsKm) })
        }
        warning={warnings.find((warning) => warning === 'distance_differs')}
      />
      <Comparison
        label={t('figures.fare')}
        declared={euros(fareEur)}
        expected={
          fixedPriceEur !== null
            ? t('price.fixedAt', { price: euros(fixedPriceEur) })
            : tariffFareEur === null
              ? t('figures.noTariff')
              : t('figures.tariff', { value: euros(tariffFareEur) })
        }
        warning={warnings.find((warning) => warning === 'fare_differs' || warning === 'price_differs')}
      />
    </Row>
  );
}
