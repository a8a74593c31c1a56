/** Libraries are left to choose their own .web files: Reanimated holds some on every platform. */
const OWN_WEB_FILE = /^(?!.*\/node_modules\/).*\.web\.tsx?$/;
const OWN_TOOLING =
  /^\/(testing|e2e|bench|scripts|plugins)\/|^\/(lib|components)\/(.*\/)?(testing\/|fixtures\/|.*\.test\.)/;
const UNWANTED_PACKAGE =
  /\/node_modules\/(pdfjs-dist|idb-keyval|react-native-web|react-dom|html2canvas|@testing-library|jest[\w-]*|fast-check|sharp)\//;

/** What neither Hermes 250829098 (React Native 0.86) nor Expo provides, though Node and browsers may. */
const MISSING_IN_HERMES = [
  /\.(toSorted|toBase64|toHex|getOrInsert\w*|transferToFixedLength)\(/,
  /\b(Object\.groupBy|Map\.groupBy|Array\.fromAsync|Promise\.try|RegExp\.escape|Math\.(sumPrecise|f16round))\(/,
  /\b(Uint8Array\.from(Base64|Hex)|Iterator\.from)\(/,
  /\bnew (FinalizationRegistry|SharedArrayBuffer|Float16Array)\b/,
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)\w+\(/,
];

/** Sought in the app's own code only: libraries look before they use a global, and have a `keys()` that is an array. */
const MISSING_FOR_OWN_CODE = [
  /(?<![.\w])(crypto|Buffer|WebAssembly|localStorage|indexedDB|navigator)\.\w+/,
  /(?<![.\w])(document\.(create|body|query)\w*|createImageBitmap)/,
  /\.(keys|values|entries|matchAll)\((\/.*\/\w*)?\)\.(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)\(/,
];

/** Uses that were read and are harmless, by package. */
const HARMLESS: Record<string, RegExp> = {
  // It falls back to "one" and "other" for plurals; the rest serve formats that the app's words do not use.
  i18next: /^Intl\./,
};

function missingBuiltIns(path: string, source: string): string[] {
  const library = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1];
  const code = source.replace(/^\s*(\/\/|\/?\*).*$/gm, '');
  return [...MISSING_IN_HERMES, ...(library ? [] : MISSING_FOR_OWN_CODE)]
    .flatMap((pattern) => pattern.exec(code)?.[0] ?? [])
    .filter((use) => !(library && HARMLESS[library]?.test(use)));
}

/** Why this module, by its path in a source map, must not be in a phone's bundle. */
export function faultsOfModule(path: string, source: string): string[] {
  if ([OWN_WEB_FILE, OWN_TOOLING, UNWANTED_PACKAGE].some((pattern) => pattern.test(path))) {
    return [`${path} is for browsers or tests`];
  }
  return missingBuiltIns(path, source).map((use) => `${path} uses "${use}", which Hermes lacks`);
}
