import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Linking, Platform, Share } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { HapticFeedback, PickedFile, SystemUi } from '@/platform/systemUi';

import { expoFileSystem } from './expoFileSystem';
import { reportError } from './reportError';

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

/** Takes over the picker's copy. On iOS it is outside the cache directory, where no cleanup would find it. */
async function movePickedFile({ uri: copyUri, name, mimeType }: DocumentPickerAsset): Promise<PickedFile> {
  const uri = `${expoFileSystem.cacheDirectoryUri}picked-${createUuid()}`;
  await expoFileSystem.move(copyUri, uri);
  return { uri, name, mimeType: mimeType ?? null, sizeBytes: new File(uri).size };
}

export const expoSystemUi: SystemUi = {
  async pickFiles() {
    // File handles cannot read an Android provider's URI reliably. iOS always returns a copy, and would make a second.
    const copyToCacheDirectory = Platform.OS === 'android';
    const result = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
    return Promise.all((result.assets ?? []).map(movePickedFile));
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
