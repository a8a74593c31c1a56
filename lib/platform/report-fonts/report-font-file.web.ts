import type { ReadFontFile } from './report-font-file.types';

export const readFontFile: ReadFontFile = async ({ uri }) => {
  const response = await fetch(uri);
  if (!response.ok) throw new Error('The font is not being served.');
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  await new Promise((read) => (reader.onloadend = read));
  return String(reader.result).split(',')[1];
};
