/** Builds the release JavaScript of each platform, and runs the checks that need no mobile SDK. */
import { checkAutolinking, checkCodegen, checkDependencyTree } from './bundles/nativeChecks';
import { type Platform, PLATFORMS } from './bundles/platforms';
import { buildReleaseBundle } from './bundles/releaseBundle';

function parsePlatform(name: string): Platform {
  const platform = PLATFORMS.find((candidate) => candidate === name);
  if (!platform) {
    throw new Error(`platform is "${name}"; expected ${PLATFORMS.join(' or ')}`);
  }
  return platform;
}

const requestedPlatforms = process.argv.slice(2).map(parsePlatform);

checkDependencyTree();
for (const platform of requestedPlatforms.length > 0 ? requestedPlatforms : PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
  const { bytecodeBytes, moduleCount } = buildReleaseBundle(platform);
  console.log(`${platform}: ${moduleCount} modules, ${bytecodeBytes} bytes of Hermes bytecode`);
}
