import { describe, expect, test } from 'vitest';
import { checkFields } from '@taxi/domain/common/field-errors';
import { completedJob } from '../../../../../../packages/domain/test/billing';
import { recentPlaces } from './recent-places';
import { changedDetails, copyOf, REQUEST_SCHEMAS, valuesOf } from './values';

const job = completedJob({ capEur: 90.5, needs: ['pet'] });

const errorsOf = (schema: keyof typeof REQUEST_SCHEMAS, typed: object) =>
  checkFields(REQUEST_SCHEMAS[schema], { ...copyOf(job, 'es'), ...typed }).errors?.map(({ field, code }) => [
    field,
    code,
  ]);

describe('the request form', () => {
  test('a copy is for now, whatever time was chosen before', () => {
    const values = { ...copyOf(job, 'es'), scheduledAt: job.scheduledAt };
    expect(REQUEST_SCHEMAS.request.parse(values)).toMatchObject({
      scheduledAt: null,
      capEur: 90.5,
      capKm: null,
    });
  });

  test.each([
    [{ isForLater: true }, 'scheduledAt', 'required'],
    [{ pickupLat: null }, 'pickupLat', 'required'],
    [{ capEur: '45,505' }, 'capEur', 'too_many_decimals'],
    [{ capKm: 'far' }, 'capKm', 'not_a_number'],
    [{ caseRef: ' ' }, 'caseRef', 'required'],
  ])('%o is refused at %s as %s', (typed, field, code) => {
    expect(errorsOf('request', typed)).toEqual([[field, code]]);
  });

  test('a phone-in job needs no case, and its customer is the client unless one is named', () => {
    const values = { ...copyOf(job, 'es'), caseRef: '', customerName: ' ' };
    expect(REQUEST_SCHEMAS.phoneIn.parse(values).customerName).toBe(job.clientName);
  });

  test("a cap is filled in with its reader's decimal mark", () => {
    expect([valuesOf(job, 'es').capEur, valuesOf(job, 'en').capEur]).toEqual(['90,5', '90.5']);
  });

  test('an edit sends only what was changed', () => {
    const edit = (typed: object) =>
      changedDetails(job, REQUEST_SCHEMAS.editRequest.parse({ ...valuesOf(job, 'es'), ...typed }));
    expect(edit({})).toEqual({});
    expect(edit({ capEur: '', needs: [] })).toEqual({ capEur: null, needs: [] });
  });
});

test('recent places come once each, the most used first and then the newest', () => {
  const jobs = ['Hotel', 'Workshop', 'Airport', 'Workshop'].map((destAddress) =>
    completedJob({ destAddress }),
  );
  expect(recentPlaces(jobs, 'dest').map(({ label }) => label)).toEqual(['Workshop', 'Hotel', 'Airport']);
});
