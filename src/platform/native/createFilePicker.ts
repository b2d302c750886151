import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {
  CameraDeniedError,
  type FilePicker,
  type FileSource,
  type FileStorage,
  type LocalFile,
  type Photo,
} from '../files';

const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];
// About 300 dpi for a letter page. A limit on the longest side would blur a long receipt.
const MAX_PHOTO_PIXELS = 8_000_000;
const JPEG_QUALITY = 0.85;

async function takePhoto(): Promise<Photo[]> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) throw new CameraDeniedError('The camera permission is denied');
  return (await launchCameraAsync()).assets ?? [];
}

/** The system's photo picker needs no permission. */
async function choosePhotos(maxCount: number): Promise<Photo[]> {
  const options = {
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  };
  return (await launchImageLibraryAsync(options)).assets ?? [];
}

export function createFilePicker({ getSizeBytes }: FileStorage): FilePicker {
  async function resizePhoto({ uri, width, height }: Photo): Promise<LocalFile> {
    const context = ImageManipulator.manipulate(uri);
    const scale = Math.sqrt(MAX_PHOTO_PIXELS / (width * height));
    if (scale < 1) context.resize({ width: Math.round(width * scale) });
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    context.release();
    image.release();
    const sizeBytes = await getSizeBytes(jpeg.uri);
    return { uri: jpeg.uri, name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes };
  }

  async function chooseDocuments(maxCount: number): Promise<LocalFile[]> {
    const options = { type: DOCUMENT_TYPES, multiple: maxCount > 1, base64: false };
    const documents = (await getDocumentAsync(options)).assets ?? [];
    return Promise.all(
      documents.map(async ({ uri, name, mimeType = 'application/octet-stream', size }) => ({
        uri,
        name,
        mimeType,
        sizeBytes: size ?? (await getSizeBytes(uri)),
      })),
    );
  }

  async function pickFiles(source: FileSource, maxCount: number): Promise<LocalFile[]> {
    if (source === 'document') return chooseDocuments(maxCount);
    const photos = await (source === 'camera' ? takePhoto() : choosePhotos(maxCount));
    const files: LocalFile[] = [];
    // In sequence, because a decoded photo takes tens of megabytes.
    for (const photo of photos) files.push(await resizePhoto(photo));
    return files;
  }

  return { pickFiles, resizePhoto };
}
