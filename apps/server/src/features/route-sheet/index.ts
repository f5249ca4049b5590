import type { Context } from '../../context';

export function registerRouteSheet(_context: Context): void {}
