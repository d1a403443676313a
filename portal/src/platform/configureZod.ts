import * as z from 'zod/mini';

// Zod would otherwise try `new Function`, which the content security policy forbids.
z.config({ jitless: true });
