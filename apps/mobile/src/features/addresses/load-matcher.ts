import * as matcher from './matcher-chunk';

/** A phone app is one bundle, so there is nothing to fetch. */
export const loadMatcher = () => Promise.resolve(matcher);
