import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { JobList, JobWorkspace } from '@/features/job';
import { useJobs, useLinks, useMember } from '@/sync';
import {
  Button,
  Column,
  DateTimeInput,
  EmptyState,
  IconButton,
  Input,
  makeStyles,
  Row,
  Screen,
  Select,
  useIsCramped,
  useLayout,
  useShortcut,
  type InputHandle,
} from '@/ui';
import { filterOf, type SearchParams } from './filter';

const TYPING_PAUSE_MS = 200;
const MAX_QUERY_LENGTH = 200;

export function SearchScreen(params: SearchParams) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const { isPhone, isDesk } = useLayout();
  const jobs = useJobs(filterOf(params, getTimeZone()));
  const isFiltered = Boolean(params.from || params.to || params.with);
  const [showsFilters, setShowsFilters] = useState(isFiltered);
  const [typed, setTyped] = useState(params.q ?? '');

  const isSettled = typed === (params.q ?? '');
  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => router.setParams({ q: typed }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, isSettled]);

  const box = useRef<InputHandle>(null);
  useShortcut('/', t('search.title'), () => box.current?.focus());

  const clearFilters = () => router.setParams({ from: undefined, to: undefined, with: undefined });
  return (
    <Screen
      layout="fill"
      title={t('search.title')}
      actions={isFiltered && <Button icon={X} label={t('search.clearFilters')} onPress={clearFilters} />}
      toolbar={
        <Row wrap gap="md" align="flex-end" style={styles.toolbar}>
          <Row align="flex-end" style={styles.query}>
            <Input
              ref={box}
              grow
              selectTextOnFocus
              hideLabel={isPhone}
              kind="search"
              icon={Search}
              autoFocus={isDesk}
              maxLength={MAX_QUERY_LENGTH}
              label={t('search.label')}
              placeholder={t('search.placeholder')}
              value={typed}
              onChangeText={setTyped}
            />
            {isPhone && (
              <IconButton
                icon={SlidersHorizontal}
                label={t('search.filters')}
                aria-expanded={showsFilters}
                onPress={() => setShowsFilters(!showsFilters)}
              />
            )}
          </Row>
          {(showsFilters || !isPhone) && <Filters {...params} />}
        </Row>
      }
    >
      <JobWorkspace jobs={jobs}>
        <JobList
          followsResults
          jobs={jobs}
          empty={
            <EmptyState
              icon={SearchX}
              title={t('search.nothing')}
              message={t(isFiltered ? 'search.tryFewerFilters' : 'search.tryOtherWords')}
            />
          }
        />
      </JobWorkspace>
    </Screen>
  );
}

function Filters(params: SearchParams) {
  const { t } = useTranslation(['inbox', 'job']);
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isOperator = useMember().role === 'operator';
  const parties = (useLinks().data ?? []).map((link) =>
    isOperator
      ? { value: link.providerOrgId, label: link.providerName }
      : { value: link.assistanceOrgId, label: link.assistanceName },
  );
  return (
    <>
      {(['from', 'to'] as const).map((end) => (
        <Column key={end} style={[styles.filter, isCramped && styles.wholeLine]}>
          <DateTimeInput
            mode="date"
            label={t(`search.${end}`)}
            value={params[end]}
            onChange={(day) => router.setParams({ [end]: day ?? undefined })}
          />
        </Column>
      ))}
      <Column style={styles.party}>
        <Select
          label={t(isOperator ? 'job:provider' : 'job:company')}
          options={[{ value: '', label: t('search.anyParty') }, ...parties]}
          value={params.with ?? ''}
          onChange={(id) => router.setParams({ with: id || undefined })}
        />
      </Column>
    </>
  );
}

const useStyles = makeStyles(({ colors, gutter, size, space }) => ({
  toolbar: {
    paddingHorizontal: gutter,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  query: { flexGrow: 6, flexShrink: 1, flexBasis: size === 'desk' ? 220 : '100%' },
  filter: { flexGrow: 1, flexBasis: 150 },
  wholeLine: { flexBasis: '100%' },
  party: { flexGrow: 2, flexBasis: 200 },
}));
