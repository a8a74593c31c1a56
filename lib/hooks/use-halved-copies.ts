import { skipToken, useQuery } from '@tanstack/react-query';
import { PixelRatio } from 'react-native';

import { halvedCopies } from '@/lib/platform/halved-copies/halved-copies';
import type { HalvedCopies } from '@/lib/platform/halved-copies/halved-copies.types';

type Copies = Awaited<ReturnType<HalvedCopies['of']>>;

/** Smaller copies of a plan's image, made when a zoom first needs one, and the one that suits this zoom, if any does. */
export function useHalvedCopies(uri: string | undefined, zoom: number): { copies: Copies; suitable?: Copies[number] } {
  // A copy is never enlarged, and never shrunk by as much as 2:1.
  const halvings = Math.floor(-Math.log2(zoom * PixelRatio.get()));
  const { data: copies = [] } = useQuery({
    queryKey: ['halved-copies', uri],
    queryFn: uri && halvedCopies.areNeeded && halvings > 0 ? () => halvedCopies.of(uri) : skipToken,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
  return { copies, suitable: copies[Math.min(halvings, copies.length) - 1] };
}
