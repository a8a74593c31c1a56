import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { files } from '@/lib/platform/files/files';

/** Where a stored file is now. It ends in an error if the file is missing. */
export function useFileUri(relativePath: string): UseQueryResult<string> {
  return useQuery({ queryKey: ['file-uri', relativePath], queryFn: () => files.uriOf(relativePath) });
}
