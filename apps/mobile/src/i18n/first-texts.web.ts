import { auth as enAuth } from './en/auth';
import { common as enCommon } from './en/common';
import { errors as enErrors } from './en/errors';
import { shell as enShell } from './en/shell';
import { sync as enSync } from './en/sync';
import { auth as esAuth } from './es/auth';
import { common as esCommon } from './es/common';
import { errors as esErrors } from './es/errors';
import { shell as esShell } from './es/shell';
import { sync as esSync } from './es/sync';

/** What signing in needs. The rest comes with the screens, in `shell/downloads/texts.ts`. */
export const firstTexts = {
  en: { auth: enAuth, common: enCommon, errors: enErrors, shell: enShell, sync: enSync },
  es: { auth: esAuth, common: esCommon, errors: esErrors, shell: esShell, sync: esSync },
};
