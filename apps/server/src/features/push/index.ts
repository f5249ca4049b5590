import type { Context } from '../../context';

export function registerPush(_context: Context): void {}
