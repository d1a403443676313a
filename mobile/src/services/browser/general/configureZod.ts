import * as z from 'zod';

// Zod tries `new Function` as each schema is made, which the content security policy forbids,
// so an entry point imports this before anything else.
z.config({ jitless: true });
