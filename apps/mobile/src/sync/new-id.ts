import { getRandomBytes } from 'expo-crypto';
import { customRandom } from 'nanoid';

/** `crypto.randomUUID` is missing on phones, and in browsers on a local network's plain HTTP. */
export const newId = customRandom('0123456789abcdefghijklmnopqrstuvwxyz', 24, getRandomBytes);
