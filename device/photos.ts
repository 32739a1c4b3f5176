import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Photos, PhotoSource, PickedPhoto } from '@/lib/services/photos';

/** Where in the cache the two libraries write, on both Android and iOS. */
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

const inBrowser = Platform.OS === 'web';
const objectUrls: string[] = [];
let recovered: ImagePickerAsset | undefined;

function removeCacheFolder(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** Encoding the pixels afresh is what drops the metadata, so a small photo goes through this too. */
async function shrink({ uri, width, height }: ImagePickerAsset, longestEdge: number) {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > longestEdge) {
      context.resize(width >= height ? { width: longestEdge } : { height: longestEdge });
    }
    const image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 }).finally(() => image.release());
  } finally {
    context.release();
  }
}

async function formPartOf(uri: string): Promise<Blob> {
  if (inBrowser) return (await fetch(uri)).blob();
  // React Native's FormData takes a file as this record, which the DOM's types do not know.
  return { uri, name: 'palm.jpg', type: 'image/jpeg' } as unknown as Blob;
}

async function pick(source: PhotoSource, longestEdge: number): Promise<PickedPhoto> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { kind: 'camera-denied' };
  }
  // The system's gallery picker needs no permission.
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const original =
    source === 'recovered' ? recovered : (await launch({ mediaTypes: 'images', quality: 1 })).assets?.[0];
  if (!original) return { kind: 'cancelled' };
  recovered = undefined;

  try {
    const { uri, width, height } = await shrink(original, longestEdge);
    if (inBrowser) objectUrls.push(uri);
    return { kind: 'picked', photo: { uri, width, height, formPart: await formPartOf(uri) } };
  } finally {
    // This is the picker's full-size copy in our cache, never the user's own file.
    if (inBrowser) URL.revokeObjectURL(original.uri);
    else new File(original.uri).delete();
  }
}

async function discardAll() {
  if (inBrowser) objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  else if (!recovered) CACHE_FOLDERS.forEach(removeCacheFolder);
}

async function recover() {
  const result = await getPendingResultAsync();
  recovered = result && 'assets' in result ? result.assets?.[0] : undefined;
}

export const photos: Photos = {
  pick,
  discardAll,
  recover,
  hasRecovered: () => recovered !== undefined,
  forgetRecovered: () => (recovered = undefined),
};
