// Reached only through `import()`, which keeps the matcher and its data out of the web app's first download.
export { Gazetteer } from '@taxi/domain/addresses/gazetteer';
export { starterEntries } from '@taxi/domain/addresses/starter';
