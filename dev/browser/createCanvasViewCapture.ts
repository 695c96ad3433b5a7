import type { FileSystem } from '../../src/api/device/FileSystem';
import type { ViewCapture } from '../../src/api/device/systemServices';

async function decodeElement(element: HTMLImageElement | SVGSVGElement): Promise<HTMLImageElement> {
  const image = new Image();
  image.src =
    element instanceof HTMLImageElement
      ? element.src
      : `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(element))}`;
  await image.decode();
  return image;
}

/** Captures the images and SVGs inside a view, which is all that a thumbnail contains. */
export function createCanvasViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(view, sizePx, destinationPath): Promise<void> {
      // In react-native-web, a view's ref is its DOM element.
      const root = view as unknown as HTMLElement;
      const rootBounds = root.getBoundingClientRect();
      const canvas = new OffscreenCanvas(sizePx.width, sizePx.height);
      const context = canvas.getContext('2d')!;
      context.scale(sizePx.width / rootBounds.width, sizePx.height / rootBounds.height);
      context.translate(-rootBounds.x, -rootBounds.y);
      for (const element of root.querySelectorAll<HTMLImageElement | SVGSVGElement>('img, div > svg')) {
        const { x, y, width, height } = element.getBoundingClientRect();
        context.drawImage(await decodeElement(element), x, y, width, height);
      }
      const blob = await canvas.convertToBlob();
      await fileSystem.writeFile(destinationPath, new Uint8Array(await blob.arrayBuffer()));
    },
  };
}
