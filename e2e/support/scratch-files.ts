import type { Page } from '@playwright/test';

declare global {
  var liveBlobUrls: Set<string>;
  var heldEncodings: (() => void)[] | undefined;
}

/** Call before the app opens. Returns the way to count the blob: URLs, a browser's scratch files, that are alive. */
export async function watchScratchFiles(page: Page) {
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.liveBlobUrls = new Set();
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      liveBlobUrls.add(url);
      return url;
    };
    URL.revokeObjectURL = (url) => {
      liveBlobUrls.delete(url);
      revokeObjectURL(url);
    };
  });
  return () => page.evaluate(() => liveBlobUrls.size);
}

/** Makes the browser slow: no image is finished until `release`, which waits for one to be held and lets all go. */
export async function holdImages(page: Page) {
  await page.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    window.heldEncodings = [];
    HTMLCanvasElement.prototype.toBlob = function (done, ...options) {
      toBlob.call(this, (blob) => (heldEncodings ? heldEncodings.push(() => done(blob)) : done(blob)), ...options);
    };
  });
  const held = () => page.waitForFunction(() => heldEncodings?.length);
  const release = async () => {
    await held();
    await page.evaluate(() => {
      heldEncodings?.forEach((finish) => finish());
      window.heldEncodings = undefined;
    });
  };
  return { held, release };
}
