import { useEffect, useState } from 'react';

import type { PdfPages } from '@/lib/platform/pdf-pages.types';

type Thumbnail = { uri?: string; hasFailed?: boolean };

/** A page's thumbnail; empty while it is being drawn. */
export function usePageThumbnail(pdf: PdfPages, page: number): Thumbnail {
  const [thumbnail, setThumbnail] = useState<Thumbnail>({});
  useEffect(() => {
    const onScreen = new AbortController();
    const settle = (result: Thumbnail): void => {
      if (!onScreen.signal.aborted) setThumbnail(result);
    };
    pdf.thumbnail(page, onScreen.signal).then(
      (uri) => settle({ uri }),
      () => settle({ hasFailed: true }),
    );
    return () => onScreen.abort();
  }, [pdf, page]);
  return thumbnail;
}
