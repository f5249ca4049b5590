import FileUp from 'lucide-react-native/icons/file-up';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Provider } from '@taxi/domain/directory/provider';
import { ProviderSearch } from '@/parts/providers/ProviderSearch';
import { useProviderSearch } from '@/parts/providers/use-provider-search';
import { useDirectory, useMember } from '@/sync';
import {
  Button,
  ChipGroup,
  Column,
  EmptyState,
  IconButton,
  makeStyles,
  QueryView,
  Screen,
  TabStrip,
  useLayout,
  useTabParam,
} from '@/ui';
import { CoverageMap } from './CoverageMap';
import { ImportSheet } from './ImportSheet';
import { ProviderCard, ProviderSheet } from './ProviderSheet';
import { ProviderTable } from './ProviderTable';

const VIEWS = ['list', 'map'] as const;
const FILTERS = {
  all: () => true,
  preferred: ({ preference }) => preference === 'preferred',
  paused: ({ paused }) => paused,
  no_area: ({ baseLat }) => baseLat === null,
} satisfies Record<string, (provider: Provider) => boolean>;
type Filter = keyof typeof FILTERS;

export function ProvidersScreen() {
  const { t } = useTranslation(['directory', 'billing']);
  const { isAdmin } = useMember();
  const directory = useDirectory();
  const count = directory.data?.length ?? 0;
  const [sheet, setSheet] = useState<'add' | 'import' | null>(null);
  const HeaderButton = useLayout().isDesk ? Button : IconButton;
  const importing = { icon: FileUp, label: t('import.title'), onPress: () => setSheet('import') };
  const adding = { icon: Plus, label: t('add'), onPress: () => setSheet('add') };

  return (
    <Screen
      layout="fill"
      title={t('title')}
      subtitle={count > 0 ? t('count', { count }) : undefined}
      actions={
        count > 0 && (
          <>
            <HeaderButton icon={Gauge} label={t('billing:scorecards.title')} href="/scorecards" />
            {isAdmin && <HeaderButton {...importing} />}
            {isAdmin && <HeaderButton {...adding} />}
          </>
        )
      }
    >
      <QueryView query={directory}>
        {(providers) =>
          providers.length > 0 ? (
            <Directory providers={providers} />
          ) : (
            <EmptyState
              icon={MapPinned}
              title={t('empty.title')}
              message={t(isAdmin ? 'empty.admin' : 'empty.member')}
              action={
                isAdmin && (
                  <Column gap="sm">
                    <Button variant="primary" {...importing} />
                    <Button {...adding} />
                  </Column>
                )
              }
            />
          )
        }
      </QueryView>
      {sheet === 'add' && <ProviderSheet onClose={() => setSheet(null)} />}
      {sheet === 'import' && <ImportSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}

function Directory({ providers }: { providers: Provider[] }) {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const { isDesk } = useLayout();
  const Details = useMember().isAdmin ? ProviderSheet : ProviderCard;
  const [view, showView] = useTabParam('view', VIEWS, 'list');
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [opened, setOpened] = useState<Provider>();
  const query = useDeferredValue(typed);
  const matches = useProviderSearch(providers, query);
  const shown = useMemo(() => matches.filter(FILTERS[filter]), [matches, filter]);
  const open = (id: string) => setOpened(providers.find(({ providerOrgId }) => providerOrgId === id));

  return (
    <Column grow>
      {!isDesk && (
        <TabStrip
          tabs={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={showView}
        />
      )}
      <Column gap="sm" style={[styles.filters, isDesk && styles.sideBySide]}>
        <Column grow={isDesk}>
          <ProviderSearch value={typed} onChangeText={setTyped} />
        </Column>
        <ChipGroup
          layout="bar"
          label={t('filter.label')}
          options={(Object.keys(FILTERS) as Filter[]).map((value) => ({
            value,
            label: t(`filter.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <Column grow style={isDesk && styles.sideBySide}>
        {(isDesk || view === 'list') && <ProviderTable providers={shown} onOpen={open} />}
        {(isDesk || view === 'map') && (
          <Column grow={!isDesk} style={isDesk && styles.mapBeside}>
            <CoverageMap
              providers={shown}
              frameKey={`${filter} ${query} ${providers.length}`}
              onOpen={open}
            />
          </Column>
        )}
      </Column>
      {opened && <Details provider={opened} onClose={() => setOpened(undefined)} />}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  filters: {
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  sideBySide: { flexDirection: 'row' },
  mapBeside: { width: '42%', borderLeftWidth: 1, borderColor: colors.rule },
}));
