import { NotAllowed } from "../schema/notAllowed";
import { MAX_PHOTO_BYTES, PHOTO_TYPE } from "../schema/photo";
import { NOT_A_PICTURE } from "./camera";

/** Sharp across a phone's screen. */
const LONGEST_SIDE_PX = 1280;
const QUALITY = 0.75;
const SHRINK_STEP = 0.8;

/** Several times what a phone's camera writes. */
const MAX_ORIGINAL_MB = 50;

function draw(picture: ImageBitmap, longestSidePx: number) {
  const scale = Math.min(1, longestSidePx / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(Math.ceil(picture.width * scale), Math.ceil(picture.height * scale));
  const context = canvas.getContext("2d")!;
  // A JPEG would turn whatever is transparent black.
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: PHOTO_TYPE, quality: QUALITY });
}

/** Draws the picture anew, upright and small. Only its pixels carry over, so its location, time and camera are gone. */
export async function shrinkPicture(original: Blob) {
  if (original.size > MAX_ORIGINAL_MB * 1e6) {
    throw new NotAllowed(`This picture is larger than ${MAX_ORIGINAL_MB} MB. Choose a smaller one.`);
  }
  const picture = await createImageBitmap(original).catch(() => {
    throw new NotAllowed(NOT_A_PICTURE);
  });
  try {
    for (let sidePx = LONGEST_SIDE_PX; ; sidePx *= SHRINK_STEP) {
      const jpeg = await draw(picture, sidePx);
      if (jpeg.size <= MAX_PHOTO_BYTES) return jpeg;
    }
  } finally {
    picture.close();
  }
}
