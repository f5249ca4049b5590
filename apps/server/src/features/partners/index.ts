import type { Context } from '../../context';

export function registerPartners(_context: Context): void {}
