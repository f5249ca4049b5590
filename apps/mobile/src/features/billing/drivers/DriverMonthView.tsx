import { FlashList } from '@shopify/flash-list';
import { driverMonthsApi } from '@taxi/domain/api/accounts';
import type { DriverMonth } from '@taxi/domain/billing/driver-month';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '@/i18n/use-calendar';
import { useFormat } from '@/i18n/use-format';
import { apiFile } from '@/sync';
import { Button, Column, ListRow, makeStyles, Row, Text, useLayout } from '@/ui';
import { FactGrid } from '../FactGrid';
import { useMay } from '../queries';
import { useDownload } from '../use-download';
import { ShareSheet } from './ShareSheet';

/** Without `driverId`, every driver whom the caller may see. */
export function DownloadMonth({ month, driverId }: { month: string; driverId?: string }) {
  const { t } = useTranslation('billing');
  const download = useDownload(() =>
    apiFile(driverMonthsApi.get, { query: { month, driverId, format: 'xlsx' } }),
  );
  return (
    <Button
      icon={Download}
      label={t('statements.download')}
      loading={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

/** One driver's sheet, the same for the office and for the driver. */
export function DriverMonthView({ driver, month }: { driver: DriverMonth; month: string }) {
  const { t } = useTranslation(['accounts', 'billing']);
  const styles = useStyles();
  const { euros, km, number } = useFormat();
  const calendar = useCalendar();
  const { isPhone } = useLayout();
  const maySetShare = useMay(driverMonthsApi.setShare);
  const [isSetting, setSetting] = useState(false);
  const { sharePercent, shareEur, balanceEur } = driver;
  const money = (amount: number | null) => (amount === null ? '—' : euros(amount));

  const head = (
    <Column gap="lg" style={styles.head}>
      <FactGrid
        variant="title"
        columns={isPhone ? 2 : 4}
        facts={[
          [t('drivers.takings'), euros(driver.takingsEur)],
          [
            t('drivers.share') + (sharePercent === null ? '' : ` · ${number(sharePercent)} %`),
            money(shareEur),
          ],
          [t('drivers.collected'), euros(driver.collectedEur)],
          [t('drivers.balance'), money(balanceEur)],
        ]}
      />
      <Row wrap justify="space-between">
        <Text color="textMuted">
          {[
            t('drivers.rides', { count: driver.rides }),
            km(driver.distanceKm),
            t('drivers.tolls', { amount: euros(driver.tollsEur) }),
          ].join(' · ')}
        </Text>
        {maySetShare && <Button label={t('drivers.setShare')} onPress={() => setSetting(true)} />}
      </Row>
    </Column>
  );

  return (
    <Column grow style={styles.page}>
      <FlashList
        data={driver.lines}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={head}
        renderItem={({ item: line }) => (
          <ListRow
            title={[
              `${calendar.shortDay(line.date)}, ${line.time}`,
              line.kind === 'ride' ? km(line.distanceKm) : t(`billing:statements.kind.${line.kind}`),
            ].join(' · ')}
            subtitle={`${line.pickupAddress} → ${line.destAddress}`}
            trailing={<Text variant="bodyStrong">{euros(line.takingsEur)}</Text>}
            href={`/jobs/${line.jobId}`}
          />
        )}
      />
      {isSetting && <ShareSheet driver={driver} month={month} onClose={() => setSetting(false)} />}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  page: { maxWidth: 880, paddingHorizontal: gutter },
  head: { paddingVertical: space.lg, borderBottomWidth: 1, borderColor: colors.rule },
}));
