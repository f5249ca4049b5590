import { statementsApi } from '@taxi/domain/api/billing';
import { describeCorrection } from '@taxi/domain/billing/correction-text';
import type { StatementLine } from '@taxi/domain/billing/statement';
import type { Language } from '@taxi/domain/common/fields';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { useLanguage } from '@/i18n/use-language';
import { ListRow, Section, Text } from '@/ui';
import { useJobLines, useMay } from './queries';

/** Why an adjustment was made, or what a correction changed. */
export const remarkOf = (line: StatementLine, language: Language): string =>
  line.reason ?? describeCorrection(line, language);

/** Every line of a job, from every month. A job with one line shows nothing, as its figures say it all. */
export function JobCharges({ jobId, style }: { jobId: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('billing');
  const { euros, month } = useFormat();
  const language = useLanguage();
  const { data } = useJobLines(jobId, useMay(statementsApi.ofJob));
  if (!data || data.lines.length < 2) return null;

  return (
    <Section title={t('statements.jobCharges')} style={style}>
      <View>
        {data.lines.map((line) => (
          <ListRow
            key={line.id}
            title={`${t(`statements.kind.${line.kind}`)} · ${month(line.month)}`}
            subtitle={remarkOf(line, language)}
            trailing={<Text>{euros(line.totalEur)}</Text>}
          />
        ))}
        <ListRow
          title={t('statements.jobTotal')}
          trailing={<Text variant="figure">{euros(data.totals.totalEur)}</Text>}
        />
      </View>
    </Section>
  );
}
