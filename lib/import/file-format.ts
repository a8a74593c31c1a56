// A file is known by its first bytes, since names and stated types lie.
import { BACKUP_FOLDER } from '@/lib/constants/app-folder';
import { textAt } from '@/lib/utils/bytes';
import { ImportRefusal, type ImportRefusalReason } from '@/lib/validations/import-refusal';

export type PictureFormat = 'JPEG' | 'PNG' | 'WebP' | 'GIF' | 'BMP' | 'AVIF' | 'HEIC';

/** Readers allow a PDF this much before its header. */
export const HEAD_BYTES = 1024;

const PLAN_FORMATS: [PictureFormat | 'PDF', RegExp][] = [
  ['JPEG', /^\xff\xd8\xff/],
  ['PNG', /^\x89PNG\r\n\x1a\n/],
  ['WebP', /^RIFF[^]{4}WEBP/],
  ['GIF', /^GIF8[79]a/],
  ['BMP', /^BM[^]{12}[\x0c\x28\x34\x38\x40\x6c\x7c]\0\0\0/],
  ['AVIF', /^[^]{4}ftyp(\w{4}[^]{4}(\w{4})*?)?avi[fs]/],
  ['HEIC', /^[^]{4}ftyp(\w{4}[^]{4}(\w{4})*?)?(hei[cxms]|hev[cx])/],
  // A ZIP may hold a PDF uncompressed, just after its own header.
  ['PDF', /^(?!PK)[^]*%PDF-/],
];

const JSON_REPORT = /^(\xef\xbb\xbf)?\s*\{[^]*"schemaVersion"[^]*"disclaimer"/;

/** What people are sent as a plan, and the app cannot read. The first that fits is named. */
const OTHER_FORMATS: [ImportRefusalReason, string, RegExp][] = [
  ['otherPicture', 'TIFF', /^(II[*+]\0|MM\0[*+])/],
  ['otherPicture', 'Photoshop', /^8BPS/],
  ['otherPicture', 'JPEG XL', /^(\xff\x0a|\0\0\0\x0cJXL )/],
  ['otherPicture', 'JPEG 2000', /^\0\0\0\x0cjP {2}/],
  ['drawing', 'DWG', /^AC10\d\d/],
  ['drawing', 'DXF', /^(AutoCAD Binary DXF|\s*(999\r?\n.*\r?\n\s*)*0\r?\nSECTION)/],
  ['drawing', 'SketchUp', /^\xff\xfe\xff.S\0k\0e\0t\0c\0h\0U\0p/],
  ['webPage', 'HTML', /^(\xef\xbb\xbf)?\s*<(!doctype html|html)/i],
  ['otherPicture', 'SVG', /^(\xef\xbb\xbf)?\s*(<[^]*)?<svg[\s>]/],
  [
    'document',
    'Office',
    /^(\xd0\xcf\x11\xe0|PK\x03\x04[^]{26}(\[Content_Types\]|_rels\/|docProps\/|word\/|ppt\/|xl\/))/,
  ],
  ['archive', 'ZIP', /^PK(\x03\x04|\x05\x06)/],
  ['archive', 'RAR', /^Rar!/],
  ['archive', '7z', /^7z\xbc\xaf/],
  ['jsonReport', 'JSON', JSON_REPORT],
];

/** Throws an ImportRefusal, which names the format if it is a known one. */
export function formatOf(bytes: Uint8Array): PictureFormat | 'PDF' {
  const head = textAt(bytes, 0, HEAD_BYTES);
  const readable = PLAN_FORMATS.find(([, start]) => start.test(head));
  if (readable) return readable[0];
  const [reason = 'notAPlan', format] = OTHER_FORMATS.find(([, , start]) => start.test(head)) ?? [];
  throw new ImportRefusal(reason, { format });
}

export const isJsonReport = (bytes: Uint8Array): boolean => JSON_REPORT.test(textAt(bytes, 0, HEAD_BYTES));

export const startsAsBackup = (bytes: Uint8Array): boolean =>
  textAt(bytes, 0, 4) === 'PK\x03\x04' && textAt(bytes, 30, BACKUP_FOLDER.length + 1) === `${BACKUP_FOLDER}/`;

/** A ZIP ends with its list of names, and so much of it is enough to find a plan's record in. */
export const TAIL_BYTES = 4096;

/** For a backup that another program has zipped again. */
export const endsAsBackup = (tail: Uint8Array): boolean =>
  /plans[/\\]\w+[/\\]record\.json/.test(textAt(tail, 0, TAIL_BYTES));
