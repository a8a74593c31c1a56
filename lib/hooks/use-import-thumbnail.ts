import { useEffect, useState } from 'react';

import type { PdfPages } from '@/lib/platform/pdf-pages/pdf-pages.types';

type Thumbnail = { uri?: string; hasFailed?: boolean };

/** A page's thumbnail; empty until it is drawn. Only pages in view are asked for, so that none waits behind the rest. */
export function usePageThumbnail(pdf: PdfPages, page: number, isInView: boolean): Thumbnail {
  const [thumbnail, setThumbnail] = useState<Thumbnail>({});
  useEffect(() => {
    if (!isInView) return;
    const onScreen = new AbortController();
    const settle = (result: Thumbnail): void => {
      if (!onScreen.signal.aborted) setThumbnail(result);
    };
    pdf.thumbnail(page, onScreen.signal).then(
      (uri) => settle({ uri }),
      () => settle({ hasFailed: true }),
    );
    return () => onScreen.abort();
  }, [pdf, page, isInView]);
  return thumbnail;
}
