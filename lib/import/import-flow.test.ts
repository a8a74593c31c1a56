import '@/testing/mock-media';

import { NativeModules, Platform } from 'react-native';
import sharp from 'sharp';

import {
  AWKWARD_IMAGES,
  colourNameAt,
  FAINT_IMAGES,
  fileOfBytes,
  heicFile,
  RED_GREEN_BLUE_PAGES,
  REFUSED_FILES,
  turnedPhoto,
} from '@/e2e/support/awkward-files';
import { asFile, pdfFile, planFile } from '@/e2e/support/fixtures';
import { LIMITS } from '@/lib/constants/limits';
import { File } from '@/testing/doubles/file-system';
import { disk, restartPhone, trapWrite, wipeDisk } from '@/testing/doubles/phone-disk';
import { leftoverFiles, media, resetMedia, type Pick } from '@/testing/doubles/phone-media';

import { createImportFlow, type ImportFlow, type NamingStep, type PagesStep } from './import-flow';

jest.setTimeout(60_000);

let flow: ImportFlow;

beforeEach(() => {
  wipeDisk();
  resetMedia();
  flow = createImportFlow();
});

afterEach(() => {
  flow.end();
  expect(leftoverFiles()).toEqual([]);
  expect(media.unreleased.size).toBe(0);
});

/** The step, with a refusal as its reason and details. */
function now() {
  const { refusal, ...step } = flow.steps.getState();
  return refusal ? { ...step, refusal: refusal.reason, ...refusal.details } : step;
}

async function pick(file: Pick, source: 'files' | 'photos' = 'files') {
  media.picks.push(file);
  await flow.pick(source);
  return now();
}

function prepared() {
  expect(now()).toMatchObject({ step: 'naming' });
  const { plan } = now() as NamingStep;
  const [image, thumbnail] = [plan.scratchImageUri, plan.scratchThumbnailUri].map((uri) => new File(uri).bytesSync());
  return { ...plan, image, thumbnail, size: [plan.planWidthPx, plan.planHeightPx] };
}

/** Holds up the next such native call. Resolves, once it is reached, to the way to let it go on. */
function holdCall(name: string) {
  return new Promise<() => void>((reached) => {
    media.onCall = (call) => {
      if (call !== name) return;
      media.onCall = () => undefined;
      return new Promise<void>((goOn) => reached(goOn));
    };
  });
}

describe('an image', () => {
  it.each(Object.keys(AWKWARD_IMAGES))('%s imports, on white', async (name) => {
    await pick(asFile(name, await AWKWARD_IMAGES[name]()));
    const { size, image, thumbnail, imageFormat, sourceType } = prepared();
    expect([size, sourceType, imageFormat]).toEqual([[400, 300], 'image', /jpe?g/i.test(name) ? 'jpg' : 'png']);
    const shown = await sharp(image).flatten({ background: 'white' }).toBuffer();
    const colours = [colourNameAt(shown, 10, 10), colourNameAt(shown, 50, 150), colourNameAt(thumbnail, 5, 5)];
    expect(await Promise.all(colours)).toEqual(['white', 'dark', 'white']);
  });

  it.each(Object.keys(FAINT_IMAGES))('%s is not taken for blank', async (name) => {
    expect(await pick(asFile(name, await FAINT_IMAGES[name]()))).toMatchObject({ step: 'naming' });
  });

  it('that is large and transparent reaches JavaScript only as a thumbnail', async () => {
    const decode = jest.spyOn(jest.requireActual('@/lib/platform/images/pixels-png'), 'decodePng');
    await pick(await planFile({ width: 2400, height: 1800, paper: 'none' }));
    expect(prepared().size).toEqual([2400, 1800]);
    expect(Math.max(...decode.mock.results.map(({ value }) => value.width))).toBe(300);
  });

  it('is a HEIC by its bytes, though the picker calls it a JPEG and gives no name', async () => {
    await pick({ ...(await heicFile()), name: null }, 'photos');
    expect(prepared()).toMatchObject({ size: [400, 300], imageFormat: 'jpg' });
  });

  it('says so when the phone has no HEIC decoder', async () => {
    media.onCall = () => Promise.reject(new Error('Failed to load an image'));
    expect(await pick(await heicFile())).toEqual({ step: 'source', refusal: 'noDecoder', format: 'HEIC' });
  });

  it('is stored upright and without its metadata', async () => {
    await pick(await turnedPhoto(6), 'photos');
    const { size, image } = prepared();
    expect([size, await colourNameAt(image, 20, 20)]).toEqual([[300, 200], 'red']);
    expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  it('is never held at more than 4096 px', async () => {
    await pick(await planFile({ name: 'wide.jpg', width: 8192, height: 512 }), 'photos');
    expect(prepared().size).toEqual([4096, 256]);
    expect(media.largestBitmap).toBe(4096 * 256);
  });
});

describe('a PDF', () => {
  it('offers its pages, and gives the chosen one at twice its size', async () => {
    const { pdf } = (await pick({ ...RED_GREEN_BLUE_PAGES, name: 'नक्शा.पहला' })) as PagesStep;
    expect(pdf.pageCount).toBe(3);
    const thumbnail = new File(await pdf.thumbnail(3, new AbortController().signal)).bytesSync();
    expect(await colourNameAt(thumbnail, 5, 5)).toBe('blue');

    await flow.choosePage(2);
    expect(prepared()).toMatchObject({ sourceType: 'pdf', pdfPage: 2, size: [1684, 1190] });
    expect(await colourNameAt(prepared().image, 5, 5)).toBe('green');
    flow.end();
    await new Promise(process.nextTick);
  });

  it('of one page needs no choice', async () => {
    await pick(pdfFile([{ width: 595, height: 842, rotate: 270 }]));
    expect(prepared()).toMatchObject({ pdfPage: 1, size: [1684, 1190] });
  });

  it('of a tiny page is drawn 1200 px long', async () => {
    await pick(pdfFile([{ width: 108, height: 61 }]));
    expect(prepared().size).toEqual([1200, 678]);
  });

  it('draws only the thumbnails that are still in view, each when it is asked for', async () => {
    const { pdf } = (await pick(pdfFile(Array(200).fill({})))) as PagesStep;
    const [inView, scrolledPast] = [new AbortController(), new AbortController()];
    const asked = [
      pdf.thumbnail(1, inView.signal),
      pdf.thumbnail(2, scrolledPast.signal),
      pdf.thumbnail(200, inView.signal),
    ];
    scrolledPast.abort();
    await Promise.allSettled(asked);
    expect(leftoverFiles().flatMap((path) => /-thumbnail-(\d+)/.exec(path)?.[1] ?? [])).toEqual(['0', '199']);
  });

  it('that is locked asks for a restart only where the next would fail too', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(27);
    const { needsRestart } = await pick(pdfFile([{}], { locked: true }));
    const next = await pick(RED_GREEN_BLUE_PAGES);
    version.mockRestore();
    const isAndroid = Platform.OS === 'android';
    expect([needsRestart, next]).toMatchObject([isAndroid, isAndroid ? { needsRestart: true } : { step: 'pages' }]);
  });

  it('lets a page be chosen before the thumbnails come, and removes those that come too late', async () => {
    const { pdf } = (await pick(RED_GREEN_BLUE_PAGES)) as PagesStep;
    const held = holdCall('generateThumbnail');
    const thumbnail = pdf.thumbnail(1, new AbortController().signal);
    const goOn = await held;
    await flow.choosePage(3);
    expect(prepared().pdfPage).toBe(3);
    flow.end();
    goOn();
    await thumbnail;
  });

  it('goes back to its pages when one cannot be drawn', async () => {
    await pick(RED_GREEN_BLUE_PAGES);
    media.onCall = () => Promise.reject(new Error('Cannot write image data'));
    await flow.choosePage(2);
    expect(now()).toMatchObject({ step: 'pages', refusal: 'failed' });
    media.onCall = () => undefined;
    await flow.choosePage(1);
    expect(prepared().pdfPage).toBe(1);
  });

  it('needs the full app', async () => {
    const replaced = jest.replaceProperty(NativeModules, 'PdfThumbnail', undefined);
    expect(await pick(RED_GREEN_BLUE_PAGES)).toEqual({ step: 'source', refusal: 'needsFullApp' });
    replaced.restore();
  });
});

describe('a refusal', () => {
  it.each(Object.entries(REFUSED_FILES))(
    'of %s names the cause and leaves no file',
    async (name, [refusal, make, format]) => {
      const step = await pick(asFile(name, await make()));
      expect([step.step, step.refusal, step.format]).toEqual(['source', refusal, format]);
      expect(leftoverFiles()).toEqual([]);
      if (refusal === 'tooManyPixels') expect(media.largestBitmap).toBe(0);
    },
  );

  it('comes at one byte over 50 MB, whatever size the picker states', async () => {
    const over = await pick(asFile('over.png', await fileOfBytes(LIMITS.fileBytes + 1)), 'photos');
    expect(over).toEqual({ step: 'source', refusal: 'tooLarge' });
    await pick(asFile('just.png', await fileOfBytes(LIMITS.fileBytes)), 'photos');
    expect(prepared().size).toEqual([400, 300]);
  });

  it('of the photos leaves the way through Files', async () => {
    expect(await pick(new Error('Permission denied'), 'photos')).toMatchObject({ refusal: 'photosUnavailable' });
    expect(await pick(await heicFile())).toMatchObject({ step: 'naming' });
  });
});

describe('cancelling', () => {
  it('the picker changes nothing', async () => {
    expect(await pick(null)).toEqual({ step: 'source' });
  });

  it('is not needed after a double tap, which opens one picker', async () => {
    media.picks.push(await heicFile(), new Error('A second picker'));
    await Promise.all([flow.pick('photos'), flow.pick('files')]);
    expect([now().step, media.picks.length]).toEqual(['naming', 1]);
  });

  const transparent = async () => asFile('plan.png', await AWKWARD_IMAGES['transparent.png']());
  const onePage = async () => pdfFile([{}]);

  it.each([
    ['loadAsync', transparent],
    ['renderAsync', transparent],
    ['saveAsync', transparent],
    ['saveAsync', heicFile],
    ['countPages', onePage],
    ['generate', onePage],
    ['saveAsync', onePage],
  ])('during %s answers at once, and removes what arrives later', async (call, make) => {
    const held = holdCall(call);
    const picking = pick(await make());
    const goOn = await held;
    expect(now().step).toBe('working');
    flow.cancel();
    expect(now()).toEqual({ step: 'source' });
    goOn();
    expect(await picking).toEqual({ step: 'source' });
    expect(leftoverFiles()).toEqual([]);
  });

  it('a page keeps the PDF, and the late page does not replace the next', async () => {
    await pick(RED_GREEN_BLUE_PAGES);
    const held = holdCall('generate');
    const first = flow.choosePage(1);
    const goOn = await held;
    flow.cancel();
    await flow.choosePage(2);
    goOn();
    await first;
    expect(prepared().pdfPage).toBe(2);
    flow.cancel();
    expect(now()).toMatchObject({ step: 'pages', lastChosen: 2 });
    expect(leftoverFiles()).toHaveLength(1);
  });
});

describe.each(['fail', 'stop'] as const)('when any one write should %s', (fault) => {
  it.each([
    ['a transparent PNG', async () => asFile('plan.png', await AWKWARD_IMAGES['transparent.png']())],
    ['a PDF', async () => pdfFile([{ width: 200, height: 150 }])],
  ])('%s is whole or refused, and the next import clears up', async (_, make) => {
    const file = await make();
    await pick(file, 'photos');
    const { image, thumbnail } = prepared();
    const writes = disk.writes.length;
    for (let skipped = 0; skipped < writes; skipped++) {
      wipeDisk();
      trapWrite(skipped, fault);
      flow = createImportFlow();
      const step = await pick(file, 'photos');
      restartPhone();
      if (step.step === 'naming') expect([prepared().image, prepared().thumbnail]).toEqual([image, thumbnail]);
      else expect(step).toHaveProperty('refusal');

      flow = createImportFlow();
      await pick(null);
      expect(leftoverFiles()).toEqual([]);
    }
  });
});
