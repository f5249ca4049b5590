/** Keeps the matcher and its data out of the web app's first download. */
export const loadMatcher = () => import('./matcher-chunk');
