import { install } from 'react-native-quick-crypto';

// Sets the globals `crypto` and `Buffer`, which other modules use while they load.
install();
