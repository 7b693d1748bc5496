import QuickCrypto from 'react-native-quick-crypto';

import { createNodeStyleCipher } from '@/lib/crypto/nodeStyleCipher';

export const quickCryptoCipher = createNodeStyleCipher(QuickCrypto);
