import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

import { dependencies } from '../../package.json';
import type { Platform } from './platforms';
import { runCommand } from './runCommand';

const NATIVE_DIRECTORIES: Record<Platform, string[]> = {
  android: ['android'],
  ios: ['ios', 'apple'],
};

/** Throws for a missing package or an unmet peer dependency. */
export function checkDependencyTree(): void {
  runCommand('npm', ['ls', '--all']);
}

/** Runs the discovery commands of Gradle and CocoaPods, and throws if they omit a dependency. */
export function checkAutolinking(platform: Platform): void {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runCommand('npx', ['expo-modules-autolinking', command, '--json', '--platform', platform]),
    );
  const expoModules: { packageName: string }[] = runAutolinking('resolve').modules;
  const linkedNames = [
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    ...expoModules.map((expoModule) => expoModule.packageName),
  ];
  const unlinkedNames = listNativeDependencies(platform).filter(
    (name) => !linkedNames.includes(name),
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
  }
}

/** Generates the native interfaces, and throws if a dependency's specification yields none. */
export function checkCodegen(platform: Platform): void {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  const generatedPaths = readdirSync(outputDirectory, { encoding: 'utf8', recursive: true });
  for (const name of listNativeDependencies(platform)) {
    const { codegenConfig } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    const requiresCodegen = codegenConfig && !codegenConfig.includesGeneratedCode;
    if (requiresCodegen && !generatedPaths.some((path) => path.includes(codegenConfig.name))) {
      throw new Error(`codegen for ${platform} wrote no ${codegenConfig.name} for ${name}`);
    }
  }
}

function listNativeDependencies(platform: Platform): string[] {
  return Object.keys(dependencies).filter((name) =>
    NATIVE_DIRECTORIES[platform].some((directory) =>
      existsSync(`node_modules/${name}/${directory}`),
    ),
  );
}
