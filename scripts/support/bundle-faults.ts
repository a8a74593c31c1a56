import missing from './missing-in-hermes.json';

/** Libraries are left to choose their own .web files: Reanimated holds some on every platform. */
const OWN_WEB_FILE = /^(?!.*\/node_modules\/).*\.web\.tsx?$/;
const OWN_TOOLING =
  /^\/(testing|e2e|bench|scripts|plugins)\/|^\/(lib|components)\/(.*\/)?(testing\/|fixtures\/|.*\.test\.)/;
const UNWANTED_PACKAGE =
  /\/node_modules\/(pdfjs-dist|idb-keyval|react-native-web|react-dom|html2canvas|@testing-library|jest[\w-]*|fast-check|sharp)\//;

const MISSING_IN_HERMES = [
  `\\.(${missing.methods})\\(`,
  `\\bnew (${missing.constructors})\\b`,
  ...Object.entries(missing.functions).map(([owner, name]) => `\\b(${owner})\\.(${name})\\(`),
].map((pattern) => new RegExp(pattern));

/** Uses that were read and are harmless, by package. */
const HARMLESS: Record<string, RegExp> = {
  // It falls back to "one" and "other" for plurals; the rest serve formats that the app's words do not use.
  i18next: /^Intl\./,
};

function missingBuiltIns(path: string, source: string): string[] {
  const library = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1];
  const code = source.replace(/^\s*(\/\/|\/?\*).*$/gm, '');
  return MISSING_IN_HERMES.flatMap((pattern) => pattern.exec(code)?.[0] ?? []).filter(
    (use) => !(library && HARMLESS[library]?.test(use)),
  );
}

/** Why this module, by its path in a source map, must not be in a phone's bundle. */
export function faultsOfModule(path: string, source: string): string[] {
  if ([OWN_WEB_FILE, OWN_TOOLING, UNWANTED_PACKAGE].some((pattern) => pattern.test(path))) {
    return [`${path} is for browsers or tests`];
  }
  return missingBuiltIns(path, source).map((use) => `${path} uses "${use}", which Hermes lacks`);
}
