import type { Context } from '../../context';

export function registerPrivacy(_context: Context): void {}
