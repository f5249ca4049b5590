import { config } from 'zod';

// zod would compile its parsers with `new Function`, which the web app's security policy forbids.
config({ jitless: true });
