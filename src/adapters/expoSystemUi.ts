import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Linking, Platform, Share } from 'react-native';

import type { HapticFeedback, SystemUi } from '@/platform/systemUi';

import { reportError } from './reportError';

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const expoSystemUi: SystemUi = {
  async pickFiles() {
    // File handles cannot read a document provider's URI reliably, so the picker copies.
    const result = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (result.assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mimeType: mimeType ?? null,
      sizeBytes: new File(uri).size,
    }));
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async shareUrl(url) {
    // Android ignores `url`, and iOS would share `message` as plain text.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  openAppSettings: () => Linking.openSettings(),

  playHaptic(feedback) {
    HAPTICS[feedback]().catch(reportError);
  },

  hideSplashScreen,

  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
