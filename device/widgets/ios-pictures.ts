/// <reference types="expo/types/metro-require" />
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

const bundled = require.context('../../assets/widgets/ios', false, /\.png$/);

/** An iOS widget draws no SVG, and reads files only from the App Group. Gives the picture's address there. */
export async function sharePicture(file: string): Promise<string> {
  const asset = Asset.fromModule(bundled<number>(`./${file}`));
  const shared = new File(widgetsDirectory, `${asset.hash}.png`);
  if (!shared.exists) await new File((await asset.downloadAsync()).localUri!).copy(shared);
  return shared.uri;
}
