import type { Statement } from '@taxi/domain/billing/statement';
import type { Language } from '@taxi/domain/common/fields';
import { accountsTable, linesTable } from './tables';
import { WORDS } from './words';
import { sheetOf, workbook } from './workbook';

export const statementXlsx = (statement: Statement, language: Language) =>
  workbook([
    sheetOf(linesTable(statement, WORDS[language])),
    sheetOf(accountsTable(statement, WORDS[language])),
  ]);
