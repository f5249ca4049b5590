import { expect, test } from 'vitest';
import { addressFromTyped } from './typed-address';

test.each([
  ['taxi.example', 'https://taxi.example'],
  ['  Taxi.Example/ ', 'https://taxi.example'],
  ['HTTPS://taxi.example/app/inbox/incoming?job=1', 'https://taxi.example'],
  ['http://192.168.1.20:3000/app/', 'http://192.168.1.20:3000'],
])('%j is %s', (typed, address) => expect(addressFromTyped(typed)).toBe(address));
