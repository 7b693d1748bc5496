import interLatinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import interLatin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';

/** The first family in react-native-web's system font stack that a page can define. Macs use their own. */
const SYSTEM_FONT_FAMILY = 'Segoe UI';

export async function loadSystemFont(): Promise<void> {
  for (const assetModule of [interLatinExtended, interLatin]) {
    const source = `url("${Asset.fromModule(assetModule).uri}")`;
    document.fonts.add(await new FontFace(SYSTEM_FONT_FAMILY, source, { weight: '100 900' }).load());
  }
}
