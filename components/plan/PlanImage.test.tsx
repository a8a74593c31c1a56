import '@/testing/mock-media';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import sharp from 'sharp';

import { File, Paths } from '@/testing/doubles/file-system';
import { media, resetMedia } from '@/testing/doubles/phone-media';

import { PlanImage } from './PlanImage';

const mockPlan = { page: { width: 4096, height: 64 }, uri: new File(Paths.document, 'plan.png').uri };
jest.mock('@/lib/hooks/use-plan-page', () => ({ usePlanPage: () => mockPlan }));

const FITTED = 1000 / 4096 / PixelRatio.get();

/** Forty lines, one pixel wide, at every offset from a sampling grid. */
async function showPlan(zoom?: number) {
  const lines = Array.from({ length: 40 }, (_, at) => `<rect x="${50 + at * 101}" width="1" height="64"/>`);
  const svg = sharp(Buffer.from(`<svg width="4096" height="64">${lines.join('')}</svg>`));
  new File(mockPlan.uri).write(await svg.flatten({ background: 'white' }).png().toBuffer());
  const client = new QueryClient();
  const wrapper = ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  render(<PlanImage zoom={zoom} />, { wrapper });
}

const images = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => props);
const visible = () => images().flatMap(({ style, source }) => (StyleSheet.flatten(style).opacity === 0 ? [] : source));
const visibleWidths = () => visible().map((source) => source.width ?? 'full');

beforeEach(resetMedia);

it('makes no copy where the full image keeps its lines', async () => {
  const nativeCall = (media.onCall = jest.fn());
  await showPlan(Platform.OS === 'android' ? undefined : FITTED);
  await act(() => new Promise((done) => setTimeout(done, 50)));
  expect([visibleWidths(), nativeCall.mock.calls]).toEqual([['full'], []]);
});

if (Platform.OS === 'android') {
  it('shows a fitted plan by a copy that keeps every line, and has one image on show at every moment', async () => {
    const displays = [];
    media.onCall = (call) => call === 'display' && new Promise((display) => displays.push(display));
    await showPlan(FITTED);
    await waitFor(() => expect(displays).toHaveLength(3), { timeout: 20_000 });
    expect(visibleWidths()).toEqual(['full']);

    await act(async () => displays.forEach((display) => display()));
    expect(visibleWidths()).toEqual([1024]);
    const row = visible()[0].bitmap.data.filter((_, at) => at % 4 === 0 && at < 4 * 1024);
    expect(row.filter((level, x) => level < 240 && row[x - 1] >= 240)).toHaveLength(40);

    for (const [times, width] of [
      [2, 2048],
      [3, 'full'],
      [0.1, 512],
    ]) {
      screen.rerender(<PlanImage zoom={FITTED * times} />);
      expect(visibleWidths()).toEqual([width]);
    }
  }, 30_000);
}
