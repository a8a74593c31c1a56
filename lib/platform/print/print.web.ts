import type { Printer } from './print.types';

/** It stays until the next print, because some browsers read it only after `print` has returned. */
let frame: HTMLIFrameElement | undefined;

async function loadFrame(html: string): Promise<Window> {
  frame?.remove();
  const fresh = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  frame = fresh;
  fresh.sandbox.add('allow-same-origin', 'allow-modals');
  fresh.setAttribute('aria-hidden', 'true');
  fresh.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    fresh.onload = loaded;
    document.body.append(fresh);
  });
  if (!fresh.contentWindow) throw new Error('The report did not load.');
  await fresh.contentWindow.document.fonts.ready;
  return fresh.contentWindow;
}

// expo-print would ignore the HTML here, and print the app's own page.
export const printer: Printer = {
  engine: 'chromium',

  async print(html) {
    const report = await loadFrame(html);
    // The dialog names the file after the outer page.
    const { title } = document;
    document.title = report.document.title;
    try {
      report.print();
    } finally {
      document.title = title;
    }
    return null;
  },
};
