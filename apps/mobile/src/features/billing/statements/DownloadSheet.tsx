import { type StatementScope, statementsApi } from '@taxi/domain/api/billing';
import { MINUTE } from '@taxi/domain/common/time';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { apiFile } from '@/sync';
import { ListRow, Sheet, Text, useTheme } from '@/ui';
import { useLanguage } from '@/i18n/use-language';
import { useDownload } from '../use-download';

const FILES = [
  { name: 'xlsx', format: 'xlsx' },
  { name: 'csv', format: 'csv' },
  { name: 'pdf', format: 'pdf', sheets: 'true' },
  { name: 'shortPdf', format: 'pdf', sheets: 'false' },
] as const;

/** Thousands of route sheets take minutes to draw. */
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE;

export function DownloadSheet({ scope, onClose }: { scope: StatementScope; onClose: () => void }) {
  const { t } = useTranslation('billing');
  const { month } = useFormat();
  const { colors } = useTheme();
  const language = useLanguage();
  const download = useDownload(({ name: _name, ...file }: (typeof FILES)[number]) =>
    apiFile(
      statementsApi.get,
      { query: { ...scope, ...file, language } },
      { timeoutMs: DOWNLOAD_TIMEOUT_MS },
    ),
  );

  return (
    <Sheet title={t('statements.downloadTitle')} subtitle={month(scope.month)} onClose={onClose}>
      <View>
        {FILES.map((file) => (
          <ListRow
            key={file.name}
            title={t(`statements.file.${file.name}`)}
            subtitle={t(`statements.file.${file.name}Hint`)}
            trailing={
              download.isPending &&
              download.variables === file && <ActivityIndicator aria-hidden color={colors.text} />
            }
            icon={Download}
            onPress={() => download.isPending || download.mutate(file, { onSuccess: onClose })}
          />
        ))}
      </View>
      <Text variant="small" color="textMuted">
        {t('statements.notInvoice')}
      </Text>
    </Sheet>
  );
}
