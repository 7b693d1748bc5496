import { Buffer } from 'buffer';

// On a phone, quick-crypto sets this global.
Object.assign(globalThis, { Buffer });
