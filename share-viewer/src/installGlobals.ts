import { Buffer } from 'buffer/';
import { z } from 'zod';

// The shared modules use the global Buffer.
Object.assign(globalThis, { Buffer });
// The content security policy forbids the generated code that zod would otherwise try.
z.config({ jitless: true });
