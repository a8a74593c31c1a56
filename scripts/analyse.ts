// Reads one plan a line from standard input, and prints its analysis as one line of JSON.
import { createInterface } from 'node:readline';

import { analysePlan } from '@/lib/vastu/analyse';
import { analysisJson } from '@/lib/vastu/analysis-json';
import { numberDetails } from '@/lib/vastu/detail';

createInterface({ input: process.stdin }).on('line', (line) => {
  if (!line.trim()) return;
  const plan = JSON.parse(line);
  console.log(JSON.stringify(analysisJson(analysePlan({ ...plan, details: numberDetails(plan.details) }))));
});
