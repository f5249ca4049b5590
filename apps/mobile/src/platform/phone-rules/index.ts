import * as phone from '@taxi/domain/common/phone';

/** A phone app is one bundle, so there is nothing to fetch. */
export const loadPhoneRules = () => Promise.resolve(phone);
