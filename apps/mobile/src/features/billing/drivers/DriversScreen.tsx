import { Id } from '@taxi/domain/common/fields';
import { router, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { useMember } from '@/sync';
import { Column, IconButton, ListRow, QueryView, RowsSkeleton, Screen, Text } from '@/ui';
import { AccountsTabs } from '../AccountsTabs';
import { MonthSwitch, useMonthParam } from '../MonthSwitch';
import { useDriverMonths, useRefreshAsJobsEnd } from '../queries';
import { DownloadMonth, DriverMonthView } from './DriverMonthView';

const show = (driver: string | undefined) => router.setParams({ driver });

/** Every driver's month for the office, or the one in the URL. */
export function DriversScreen() {
  const { t } = useTranslation(['accounts', 'billing']);
  const { euros, km, number } = useFormat();
  const month = useMonthParam();
  const driverId = Id.safeParse(useLocalSearchParams().driver).data;
  const query = useDriverMonths(month, driverId);
  const chosen = driverId === undefined ? undefined : query.data?.drivers[0];
  useRefreshAsJobsEnd();

  return (
    <Screen
      layout={chosen ? 'fill' : 'form'}
      title={chosen?.name ?? t('tab.drivers')}
      actions={
        <>
          <DownloadMonth month={month} driverId={driverId} />
          {driverId && (
            <IconButton icon={X} label={t('billing:overview.showAll')} onPress={() => show(undefined)} />
          )}
        </>
      }
      toolbar={
        <>
          <AccountsTabs />
          <MonthSwitch month={month} closed={query.data?.closed} />
        </>
      }
    >
      <QueryView query={query} loading={<RowsSkeleton />}>
        {({ drivers }) =>
          chosen ? (
            <DriverMonthView driver={chosen} month={month} />
          ) : (
            <View>
              {drivers.map(
                ({ driverId: id, name, rides, distanceKm, takingsEur, sharePercent, shareEur }) => (
                  <ListRow
                    key={id}
                    title={name}
                    subtitle={`${t('drivers.rides', { count: rides })} · ${km(distanceKm)}`}
                    trailing={
                      <Column align="flex-end">
                        <Text variant="bodyStrong">{euros(takingsEur)}</Text>
                        <Text variant="small" color="textMuted">
                          {sharePercent === null
                            ? t('drivers.noShare')
                            : `${number(sharePercent)} % · ${euros(shareEur ?? 0)}`}
                        </Text>
                      </Column>
                    }
                    onPress={() => show(id)}
                  />
                ),
              )}
            </View>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function MyMonthScreen() {
  const { t } = useTranslation('shell');
  const month = useMonthParam();
  const { id } = useMember();
  const query = useDriverMonths(month, id);
  useRefreshAsJobsEnd();
  return (
    <Screen
      layout={query.data ? 'fill' : 'form'}
      title={t('destination.my-month')}
      actions={<DownloadMonth month={month} driverId={id} />}
      toolbar={<MonthSwitch month={month} closed={query.data?.closed} />}
    >
      <QueryView query={query} loading={<RowsSkeleton />}>
        {({ drivers: [driver] }) => driver && <DriverMonthView driver={driver} month={month} />}
      </QueryView>
    </Screen>
  );
}
