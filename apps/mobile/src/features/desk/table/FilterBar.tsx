import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { JobStatus } from '@taxi/domain/jobs/status';
import { useCalendar } from '@/i18n/use-calendar';
import { Button, Column, makeStyles, Row, useShortcut } from '@/ui';
import { Menu, type MenuOption } from './Menu';
import {
  COLUMNS,
  FILTER_NAMES,
  type FilterName,
  FILTERS,
  NOBODY,
  type TableView,
  TEXTS,
  type Viewer,
} from './table-view';
import { useHeading } from './use-viewer';

const clearFilters = () =>
  router.setParams(Object.fromEntries(FILTER_NAMES.map((name) => [name, undefined])));

export function FilterBar({ jobs, view, viewer }: { jobs: Job[]; view: TableView; viewer: Viewer }) {
  const { t } = useTranslation(['desk', 'common']);
  const styles = useStyles();
  const calendar = useCalendar();
  const headingOf = useHeading();
  const applies = (name: string) => name !== 'owner' || viewer.isOperator;
  const names = FILTER_NAMES.filter(applies);
  const isFiltered = FILTER_NAMES.some((name) => view[name]);
  useShortcut('0', t('table.clear'), clearFilters, { enabled: isFiltered });

  /** The values that the jobs have, with how many have each. */
  function found(name: FilterName, titleOf: (job: Job, value: string) => string): MenuOption[] {
    const options = new Map<string, Required<MenuOption>>();
    for (const job of jobs) {
      const value = FILTERS[name](job, viewer);
      const option = options.get(value) ?? { value, title: titleOf(job, value), count: 0 };
      if (value !== NOBODY) options.set(value, { ...option, count: option.count + 1 });
    }
    const key = name === 'day' ? 'value' : 'title';
    return [...options.values()].sort((a, b) => a[key].localeCompare(b[key]));
  }

  function optionsOf(name: FilterName): MenuOption[] {
    const any = { value: '', title: t(name === 'status' ? 'table.anyOpen' : 'table.any') };
    if (name === 'status')
      return [any, ...JobStatus.options.map((value) => ({ value, title: t(`common:status.${value}`) }))];
    if (name === 'day') {
      const near = (['today', 'tomorrow'] as const).map((value) => ({
        value,
        title: t(`common:time.${value}`),
      }));
      return [any, ...near, ...found(name, (_job, day) => calendar.day(day))];
    }
    return [
      any,
      ...(name === 'owner' ? [{ value: 'me', title: t('tab.mine') }] : []),
      ...(name === 'with' ? [] : [{ value: NOBODY, title: t('owner.nobody') }]),
      ...found(name, (job) => TEXTS[name](job, viewer)),
    ];
  }

  const orders = (): MenuOption[] => [
    ...COLUMNS.filter(applies).map((name) => ({
      value: name === 'attention' ? '' : name,
      title: headingOf(name),
    })),
    ...COLUMNS.filter(applies).map((name) => ({
      value: `-${name}`,
      title: t('table.reversed', { column: headingOf(name) }),
    })),
  ];

  return (
    <Row wrap style={styles.bar}>
      {names.map((name, index) => (
        <Menu
          key={name}
          label={headingOf(name)}
          shortcut={String(index + 1)}
          value={view[name] ?? ''}
          getOptions={() => optionsOf(name)}
          onChange={(value) => router.setParams({ [name]: value || undefined })}
        />
      ))}
      {isFiltered && <Button variant="ghost" label={t('table.clear')} keyHint="0" onPress={clearFilters} />}
      <Column grow />
      <Menu
        label={t('table.sort')}
        shortcut="6"
        value={view.sort ?? ''}
        getOptions={orders}
        onChange={(sort) => router.setParams({ sort: sort || undefined })}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  bar: {
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
