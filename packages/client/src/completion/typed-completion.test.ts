import { checkFields } from '@taxi/domain/common/field-errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completionFormSchema, toFormValues } from './typed-completion';

const NOW = '2027-01-12T11:00:00.000Z';
const schema = completionFormSchema({ boardedAt: '2027-01-12T10:00:40.000Z' }, () => NOW);
const ride = {
  dropoffAt: NOW,
  distanceKm: 60,
  waitingMin: 0,
  tollsEur: 0,
  fareEur: 98.55,
  signedBy: 'Carmen',
};
const check = (typed: object) => checkFields(schema, { ...toFormValues(ride, 'en'), ...typed });

test.each([
  ['fareEur', '19,99', 19.99],
  ['fareEur', ' 45.50 ', 45.5],
  ['tollsEur', '', 0],
  ['waitingMin', ' ', 0],
  ['dropoffAt', '2027-01-12T10:00:00.000Z', '2027-01-12T10:00:00.000Z'],
])('%s typed as "%s" is %s', (field, typed, value) => {
  expect(check({ [field]: typed }).value).toMatchObject({ [field]: value });
});

test.each([
  ['distanceKm', '-5', 'too_small'],
  ['distanceKm', '2000,5', 'too_big'],
  ['distanceKm', '', 'required'],
  ['fareEur', '45,505', 'too_many_decimals'],
  ['distanceKm', '1.050', 'ambiguous_number'],
  ['waitingMin', '1,5', 'not_whole'],
  ['signedBy', '  ', 'required'],
  ['dropoffAt', null, 'required'],
  ['dropoffAt', '2027-01-12T09:59:00.000Z', 'before_boarding'],
  ['dropoffAt', '2027-01-12T11:06:00.000Z', 'in_future'],
])('%s typed as "%s" is refused as %s', (field, typed, code) => {
  expect(check({ [field]: typed }).errors).toMatchObject([{ field, code }]);
});

test('figures that are shown and left alone come back unchanged, in either language', () => {
  const euros = fc.integer({ min: 0, max: 9_999_999 }).map((cents) => cents / 100);
  const figures = fc.record({
    distanceKm: fc.integer({ min: 0, max: 2_000_000 }).map((metres) => metres / 1000),
    waitingMin: fc.integer({ min: 0, max: 1440 }),
    tollsEur: euros,
    fareEur: euros,
  });
  fc.assert(
    fc.property(figures, fc.constantFrom('en', 'es'), (known, language) => {
      expect(schema.parse(toFormValues({ ...ride, ...known }, language))).toMatchObject({ ...known });
    }),
    { seed: 7 },
  );
});
