import * as crypto from 'node:crypto';

import { createNodeStyleCipher } from '@/lib/crypto/nodeStyleCipher';

export const nodeCipher = createNodeStyleCipher(crypto);
