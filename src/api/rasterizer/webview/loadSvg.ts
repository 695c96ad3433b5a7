import { toBase64 } from '@exodus/bytes/base64.js';
import { IDENTITY_MATRIX } from '../../../utils/graphics/matrix';
import { readSvgSize, roundSvgSize } from '../svgRoot';
import { loadImage, withCanvas } from './canvas';
import type { LoadedDocument } from './LoadedDocument';

const WARM_UP_SIZE_PX = 64;
const WARM_UP_DELAY_MS = 100;

/** WebKit reports an SVG image as loaded before the bitmaps in it are, and omits them from its first draw. */
async function warmUpEmbeddedBitmaps(image: HTMLImageElement): Promise<void> {
  await withCanvas({ width: WARM_UP_SIZE_PX, height: WARM_UP_SIZE_PX }, context =>
    context.drawImage(image, 0, 0, WARM_UP_SIZE_PX, WARM_UP_SIZE_PX),
  );
  await new Promise(resolve => setTimeout(resolve, WARM_UP_DELAY_MS));
}

/** Loads `svg` as an image, in which browsers run no script and fetch no resource. */
export async function loadSvg(svg: string): Promise<LoadedDocument> {
  const size = readSvgSize(svg);
  const bytes = new TextEncoder().encode(roundSvgSize(svg, size));
  const image = await loadImage(`data:image/svg+xml;base64,${toBase64(bytes)}`);
  if (navigator.vendor.startsWith('Apple') && svg.includes('<image')) await warmUpEmbeddedBitmaps(image);

  return {
    pages: [{ ...size, userSpaceToPage: IDENTITY_MATRIX }],
    sizeBytes: bytes.length,
    async drawPage({ context, pageToCanvas }) {
      context.setTransform(pageToCanvas);
      context.drawImage(image, 0, 0, size.width, size.height);
    },
    getPageText: async () => [],
    getPageLinks: async () => [],
    getPageComments: async () => [],
    releaseMemory: () => image.removeAttribute('src'),
  };
}
