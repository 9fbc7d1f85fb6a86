import { config } from 'zod';

// Zod compiles its checks with `new Function` unless told not to, which the pages' content policy forbids.
config({ jitless: true });
