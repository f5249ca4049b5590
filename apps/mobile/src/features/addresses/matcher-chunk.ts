export { Gazetteer } from '@taxi/domain/addresses/gazetteer';
export { starterEntries } from '@taxi/domain/addresses/starter';
