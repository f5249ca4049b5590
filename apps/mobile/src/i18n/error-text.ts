import { asTyped } from '@taxi/domain/common/typed-number';
import { errors } from './en/errors';
import { i18n } from './index';
import { currentFormats } from './use-format';

const isKeyOf = <Catalogue extends object>(catalogue: Catalogue, key: unknown): key is keyof Catalogue =>
  typeof key === 'string' && Object.hasOwn(catalogue, key);

export const errorCode = (error: unknown) =>
  error instanceof Object && 'code' in error ? error.code : error;

/** Words for a refusal's code, or for anything thrown that carries one. */
export function errorText(error: unknown) {
  const code = errorCode(error);
  return i18n.t(isKeyOf(errors.refusal, code) ? `errors:refusal.${code}` : 'errors:unexpected');
}

/** Words for a field's error code and the limit that it mentions. Any other text is taken as translated. */
export function fieldErrorText(code = 'invalid', limit = 0) {
  if (!isKeyOf(errors.field, code)) return code;
  if (code === 'ambiguous_number')
    return i18n.t(`errors:field.${code}`, { whole: limit, decimal: asTyped(limit / 1000, i18n.language) });
  return i18n.t(`errors:field.${code}`, { limit: currentFormats().number(limit) });
}
