export const MAX_PHOTO_BYTES = 300_000;

export const PHOTO_TYPE = "image/jpeg";

const JPEG_START = [0xff, 0xd8, 0xff];

export const isJpeg = (bytes: Uint8Array) => JPEG_START.every((byte, index) => bytes[index] === byte);

/** 409: none of the patient's meals on the server names this photo, so nothing would ever erase it. */
export const PHOTO_UNUSED = "photo_unused";

/** On the phone. It is a data URL, which a draft, an `<img>` and the export all take as it is. */
export interface StoredPhoto {
  id: string;
  dataUrl: string;
  /** A number, as IndexedDB cannot index a boolean. */
  isSent: 0 | 1;
}
