import { expect, test } from 'vitest';
import { completedJob } from '../../test/billing';
import { renderRouteSheets } from './html';

const textOf = (html: string) =>
  html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

test("shows both tax IDs, the plate, the provider's times and the fare's sum, in either language", () => {
  const job = completedJob({}, { tollsEur: 3.2 });
  const english = textOf(renderRouteSheets([job], 'en'));
  for (const fact of [
    'B12345674',
    'A58818501',
    '1234-ABC',
    'Drop-off 13/01/2027 11:14',
    '60 km × €1.60 €96.00',
    'Total €101.75',
  ]) {
    expect(english).toContain(fact);
  }
  expect(textOf(renderRouteSheets([job], 'es'))).toContain(
    'Bajada de bandera 2,55 € Tarifa diurna 60 km × 1,60 € 96,00 €',
  );
});

test('leaves blanks for what has not happened yet', () => {
  const job = completedJob({
    status: 'assigned',
    enRouteAt: null,
    onSiteAt: null,
    boardedAt: null,
    completion: null,
  });
  expect(textOf(renderRouteSheets([job], 'en'))).toContain(
    'Set off On site On board Drop-off Completion Distance GPS distance Waiting Fare, 10 % VAT incl. Tolls Total Passenger',
  );
});

test('shows a no-show with its charge', () => {
  const outcome = { cancelOutcome: 'no_show', cancelChargeEur: 15, cancelReason: 'Nobody came' } as const;
  const job = completedJob({ status: 'cancelled', completion: null, ...outcome });
  expect(textOf(renderRouteSheets([job], 'en'))).toContain(
    'No-show Cancelled 13/01/2027 11:15 Reason Nobody came Charge €15.00',
  );
});

test("users' text stays text", () => {
  const text = '"><script>alert(1)</script>';
  const names = [
    'caseRef',
    'clientName',
    'clientPhone',
    'pickupAddress',
    'providerName',
    'customerTaxId',
    'vehiclePlate',
    'notes',
  ];
  const job = completedJob(Object.fromEntries(names.map((name) => [name, text])), {
    signedBy: text,
    notes: text,
  });
  expect(renderRouteSheets([{ ...job, signature: text }], 'en')).not.toContain('<script');
});
