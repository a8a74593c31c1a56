import type { ShareFile } from './share.types';

export const shareFile: ShareFile = async (uri, { name }) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
};
