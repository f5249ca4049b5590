import type { Context } from '../../context';

export function registerTracking(_context: Context): void {}
