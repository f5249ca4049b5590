import type { Context } from '../../context';

export function registerBilling(_context: Context): void {}
