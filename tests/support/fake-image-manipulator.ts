// Stands in for expo-image-manipulator's contextual API, with sharp doing the native side's work.
import { cached, disk } from './fake-file-system';

const sharp = globalThis.requireOutsideJest('sharp');
let saved = 0;

/** Native objects that were made and not yet released. */
export const unreleased = new Set();

function sharedObject(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

export const ImageManipulator = {
  manipulate(uri) {
    const image = sharp(disk.get(uri)).autoOrient();
    const context = sharedObject({
      resize({ width, height }) {
        image.resize(width, height, { fit: 'fill' });
        return context;
      },
      async renderAsync() {
        const { data, info } = await image.clone().raw().toBuffer({ resolveWithObject: true });
        const { width, height, channels } = info;
        return sharedObject({
          width,
          height,
          async saveAsync({ format, compress }) {
            const pixels = sharp(data, { raw: { width, height, channels } });
            const options = format === 'png' ? {} : { quality: Math.round(compress * 100) };
            const bytes = await pixels.toFormat(format, options).toBuffer();
            return { uri: cached(`ImageManipulator/${++saved}.${format}`, bytes), width, height };
          },
        });
      },
    });
    return context;
  },
};
