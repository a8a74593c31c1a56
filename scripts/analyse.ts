// Reads one plan a line from standard input, and prints its analysis as one line of JSON.
import { createInterface } from 'node:readline';

import { analysePlan } from '@/lib/vastu/analyse';
import { analysisJson } from '@/lib/vastu/analysis-json';

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim()) console.log(JSON.stringify(analysisJson(analysePlan(JSON.parse(line)))));
});
