import type { Context } from '../../context';

export function registerEscalation(_context: Context): void {}
