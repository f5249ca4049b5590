import type { ExportFormat } from '@taxi/domain/api/billing';
import type { Statement } from '@taxi/domain/billing/statement';
import type { Language } from '@taxi/domain/common/fields';
import type { SheetJob } from '@taxi/domain/route-sheet/template';
import { tableCsv } from './csv';
import { statementPdf } from './pdf';
import { accountsTable, linesTable } from './tables';
import { WORDS } from './words';
import { sheetOf, workbook } from './workbook';

export function statementFile(
  statement: Statement,
  format: ExportFormat,
  language: Language,
  sheets?: AsyncIterable<SheetJob>,
): AsyncIterable<string | Buffer> {
  if (format === 'pdf') return statementPdf(statement, sheets ?? [], language);
  const lines = linesTable(statement, WORDS[language]);
  if (format === 'csv') return tableCsv(lines, language);
  return workbook([sheetOf(lines), sheetOf(accountsTable(statement, WORDS[language]))]);
}

export function fileNameOf({ month, accounts: [only, another] }: Statement, language: Language): string[] {
  return [
    WORDS[language].fileName,
    month,
    ...(only && !another ? [only.providerName, only.customerName] : []),
  ];
}
