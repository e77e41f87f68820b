import { mkdirSync, readFileSync, statSync } from 'node:fs';

import type { Platform } from './platforms';
import { runCommand } from './runCommand';

const MAX_BYTECODE_BYTES = 7_000_000;
const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

// Source map paths start at the project root.
const ENTRY_MODULE_PATH = '/index.js';
const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|e2e|bench)\/|\/node_modules\/(react-native-web|react-dom|sql\.js)\//;

// These bundles are checked and never installed, so any HTTPS address serves.
const DEFAULT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example',
  EXPO_PUBLIC_MARKETPLACE_URL: 'https://marketplace.example',
};

interface BundleSummary {
  bytecodeBytes: number;
  moduleCount: number;
}

/** Bundles and compiles as Gradle and Xcode do, then checks the content and the size. */
export function buildReleaseBundle(platform: Platform): BundleSummary {
  const basePath = `${OUTPUT_DIRECTORY}/${platform}`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const modulePaths = bundleJavaScript(platform, `${basePath}.js`);
  checkModulePaths(modulePaths);

  const bytecodeBytes = compileBytecode(`${basePath}.js`, `${basePath}.hbc`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${basePath}.hbc has ${bytecodeBytes} bytes; expected at most ${MAX_BYTECODE_BYTES}`,
    );
  }
  return { bytecodeBytes, moduleCount: modulePaths.length };
}

export function checkModulePaths(modulePaths: string[]): void {
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    throw new Error(`modulePaths lacks ${ENTRY_MODULE_PATH}; expected paths from the project root`);
  }
  const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(`the bundle contains development modules: ${developmentPaths.join(', ')}`);
  }
}

/** Returns the paths of the bundled modules. */
function bundleJavaScript(platform: Platform, outputPath: string): string[] {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': outputPath,
    '--sourcemap-output': `${outputPath}.map`,
  };
  runCommand('npx', ['expo', 'export:embed', ...Object.entries(options).flat()], {
    ...DEFAULT_ENVIRONMENT,
    ...process.env,
  });
  return JSON.parse(readFileSync(`${outputPath}.map`, 'utf8')).sources;
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(inputPath: string, outputPath: string): number {
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  runCommand(HERMESC_PATH, [...flags, '-out', outputPath, inputPath]);
  return statSync(outputPath).size;
}
