/** Keeps the world's numbering plans out of the web app's first download. */
export const loadPhoneRules = () => import('@taxi/domain/common/phone');
