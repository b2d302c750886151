import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FrameEncoder } from '../frames';

const JPEG_QUALITY = 0.6;

export function createFrameEncoder(deleteFile: (uri: string) => void): FrameEncoder {
  return async (uri, width) => {
    const context = ImageManipulator.manipulate(uri);
    try {
      const image = await context.resize({ width }).renderAsync();
      const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true };
      const jpeg = await image.saveAsync(options);
      image.release();
      deleteFile(jpeg.uri);
      return jpeg.base64 ?? '';
    } finally {
      context.release();
      deleteFile(uri);
    }
  };
}
