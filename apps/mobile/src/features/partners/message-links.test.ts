import { internationalNumber } from '@taxi/domain/common/phone';
import { expect, test } from 'vitest';
import { smsLink, whatsAppLink } from './message-links';

test.each([
  ['600 123 456', '34600123456'],
  ['600.12.34.56', '34600123456'],
  ['34 600123456', '34600123456'],
  ['+34 600-123-456', '34600123456'],
  ['0033 6 12 34 56 78', '33612345678'],
  ['+44 (0) 7700 900123', '447700900123'],
  ['07700 900123', ''],
  ['600123456 / 611222333', '34600123456'],
])('%s is written to as "%s"', (phone, digits) => {
  expect(whatsAppLink(internationalNumber(phone), 'hola')).toBe(`https://wa.me/${digits}?text=hola`);
});

test('the message stays text', () => {
  expect(smsLink('+34600123456', 'Sigue: https://t.example/t/a?b&c#d')).toBe(
    'sms:+34600123456?&body=Sigue%3A%20https%3A%2F%2Ft.example%2Ft%2Fa%3Fb%26c%23d',
  );
});
