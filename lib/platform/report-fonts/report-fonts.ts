import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { Asset } from 'expo-asset';

import type { ReportFonts } from '@/lib/report/fonts';

import { readFontFile } from './report-font-file';

async function readFamily(...modules: [number, number]): Promise<ReportFonts['latin']> {
  const [regular, bold] = await Promise.all(modules.map((module) => readFontFile(Asset.fromModule(module))));
  return { regular, bold };
}

export async function readReportFonts(): Promise<ReportFonts> {
  const [latin, devanagari] = await Promise.all([
    readFamily(Inter_400Regular, Inter_600SemiBold),
    readFamily(NotoSansDevanagari_400Regular, NotoSansDevanagari_600SemiBold),
  ]);
  return { latin, devanagari };
}
