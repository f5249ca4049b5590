import { payerOf } from '@taxi/domain/billing/charge';
import { type Account, PHONE_IN, type StatementSummary } from '@taxi/domain/billing/statement';
import { sideOf } from '@taxi/domain/jobs/visibility';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { SearchedList } from '@/parts/SearchedList';
import { useMember } from '@/sync';
import { makeStyles, OptionRows, RowsSkeleton, Select, Text, useLayout } from '@/ui';

interface AccountPickerProps {
  summary: StatementSummary;
  /** Undefined is all of them. */
  value: string | undefined;
  onChange: (counterpart: string | undefined) => void;
}

/** Chooses whose statement is shown: a pane at a desk, a single field elsewhere. */
export function AccountPicker({ summary, value, onChange }: AccountPickerProps) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const { euros } = useFormat();
  const { isDesk } = useLayout();
  const isProvider = sideOf(useMember()) === 'provider';
  const label = t(isProvider ? 'statements.company' : 'statements.provider');

  function progressOf({ assistanceOrgId, pending, disputed }: Account) {
    if (assistanceOrgId === null) return undefined;
    const open = [
      disputed > 0 && t('statements.disputedCount', { count: disputed }),
      pending > 0 && t('statements.pendingCount', { count: pending }),
    ];
    return open.filter(Boolean).join(' · ') || t('statements.allApproved');
  }

  const options = [
    {
      value: undefined,
      label: t(isProvider ? 'statements.allCompanies' : 'statements.allProviders'),
      progress: undefined,
      totalEur: summary.totals.totalEur,
    },
    ...summary.accounts
      .map((account) => ({
        value: isProvider ? (payerOf(account) ?? PHONE_IN) : account.providerOrgId,
        label: isProvider ? account.customerName || t('phoneIn') : account.providerName,
        progress: progressOf(account),
        totalEur: account.totals.totalEur,
      }))
      .sort((a, b) => a.label.localeCompare(b.label)),
  ];

  const list = (onPressed?: () => void) => (
    <SearchedList
      items={options}
      searchLabel={t('findByName')}
      searchText={(option) => option.label}
      inset={isDesk && styles.search}
    >
      {(shown) => (
        <OptionRows
          label={label}
          value={value}
          onChange={onChange}
          onPressed={onPressed}
          options={[...options.filter((one) => one.value === value && !shown.includes(one)), ...shown].map(
            (option) => ({
              value: option.value,
              title: option.label,
              subtitle: option.progress,
              trailing: <Text variant="small">{euros(option.totalEur)}</Text>,
            }),
          )}
        />
      )}
    </SearchedList>
  );
  if (isDesk) return <ScrollView style={styles.pane}>{list()}</ScrollView>;
  return <Select label={label} options={options} value={value} onChange={onChange} list={list} />;
}

export function AccountPaneSkeleton() {
  const styles = useStyles();
  return <RowsSkeleton style={[styles.pane, styles.inset]} />;
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  pane: { flexGrow: 0, flexBasis: '25%', maxWidth: 340, borderRightWidth: 1, borderColor: colors.rule },
  search: { paddingHorizontal: space.md, paddingVertical: space.sm },
  inset: { paddingHorizontal: gutter },
}));
