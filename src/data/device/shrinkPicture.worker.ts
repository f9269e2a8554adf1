import { MAX_PHOTO_BYTES, PHOTO_TYPE } from "../schema/photo";

/** Sharp across a phone's screen. */
const LONGEST_SIDE_PX = 1280;
const QUALITY = 0.75;
const SHRINK_STEP = 0.8;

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

/** Null if none is a picture. */
async function shrink(versions: Blob[]) {
  let picture: ImageBitmap | null = null;
  for (const version of versions) picture ??= await createImageBitmap(version).catch(() => null);
  if (!picture) return null;
  for (let sidePx = LONGEST_SIDE_PX; ; sidePx *= SHRINK_STEP) {
    const jpeg = await draw(picture, sidePx);
    if (jpeg.size <= MAX_PHOTO_BYTES) return jpeg;
  }
}

onmessage = ({ data }: MessageEvent<Blob[]>) => shrink(data).then((jpeg) => postMessage(jpeg), reportError);
