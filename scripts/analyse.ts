// Reads one plan a line from standard input, and prints its analysis as one line of JSON. It stops at a bad line.
import { createInterface } from 'node:readline';

import { analysePlan } from '@/lib/vastu/analyse';
import { analysisJson } from '@/lib/vastu/analysis-json';

import { planOnLine } from './support/plan-line';

async function analyseLines(): Promise<void> {
  let number = 0;
  try {
    for await (const line of createInterface({ input: process.stdin })) {
      number++;
      if (line.trim()) console.log(JSON.stringify(analysisJson(analysePlan(planOnLine(line.trim())))));
    }
  } catch (error) {
    console.error(`Line ${number}: ${(error as Error).message}`);
    process.exitCode = 1;
    process.stdin.destroy();
  }
}

void analyseLines();
