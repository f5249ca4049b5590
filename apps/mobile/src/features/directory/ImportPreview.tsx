import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { asTyped } from '@taxi/domain/common/typed-number';
import type { ImportReport, RowProblem } from '@taxi/domain/directory/import-report';
import { Badge, Banner, Button, Column, ListRow, Row, Section, Text } from '@/ui';
import { joined, useProfileText } from './use-profile-text';

const FIRST_ROWS = 10;
const MORE_ROWS = 100;

export function ImportPreview({ report }: { report: ImportReport }) {
  const { t, i18n } = useTranslation('directory');
  const text = useProfileText();
  const { skipped, warnings, changes, ignoredColumns } = report;
  const counts = { ...report, skipped: skipped.length };

  const problemRow = ({ row, sheet, name, code, value = '', column = '' }: RowProblem, index: number) => (
    <ListRow
      key={index}
      title={joined(sheet, t('import.row', { row }), name)}
      subtitle={t(`import.fault.${code}`, { value, column })}
    />
  );

  return (
    <>
      <Row wrap gap="lg" role="status">
        {(['added', 'updated', 'unchanged', 'skipped'] as const).map((outcome) => (
          <Column key={outcome}>
            <Text variant="title" color={outcome === 'skipped' && counts.skipped > 0 ? 'danger' : 'text'}>
              {counts[outcome]}
            </Text>
            <Text variant="small" color="textMuted">
              {t(`import.${outcome}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {changes.length === 0 && <Banner message={t('import.nothing')} />}
      {ignoredColumns.length > 0 && (
        <Banner tone="neutral" message={t('import.ignored', { columns: ignoredColumns.join(', ') })} />
      )}
      {changes.some(({ dayRateEur }) => dayRateEur !== undefined) && <Banner message={t('import.prices')} />}
      <Rows title={t('import.skippedRows')} items={skipped} draw={problemRow} />
      <Rows title={t('import.warnings')} items={warnings} draw={problemRow} />
      <Rows
        title={t('import.changes')}
        items={changes}
        draw={(change, index) => (
          <ListRow
            key={index}
            title={change.name}
            subtitle={joined(
              change.formerName && t('import.formerName', { name: change.formerName }),
              text.area(change),
              change.phone,
              change.email,
              change.dayRateEur !== undefined && `${asTyped(change.dayRateEur, i18n.language)}\u00a0€/km`,
            )}
            trailing={!change.isNew && <Badge label={t('import.updated')} />}
          />
        )}
      />
    </>
  );
}

function Rows<Item>({
  title,
  items,
  draw,
}: {
  title: string;
  items: Item[];
  draw: (item: Item, index: number) => ReactNode;
}) {
  const { t } = useTranslation('directory');
  const [limit, setLimit] = useState(FIRST_ROWS);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Column>{items.slice(0, limit).map(draw)}</Column>
      {items.length > limit && (
        <Button
          variant="ghost"
          label={t('import.showMore', { count: items.length - limit })}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </Section>
  );
}
