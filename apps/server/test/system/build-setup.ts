import { buildServer } from '../../../../scripts/build.mjs';

export const setup = buildServer;
