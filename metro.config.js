const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const IGNORED_DIRECTORIES = ['.dev-data', 'bench', 'build', 'server'];
const RELEASE_URL_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_MARKETPLACE_URL'];

/** Fails the build, because parseAppConfig would refuse the same values only at launch. */
function checkReleaseUrls() {
  for (const name of RELEASE_URL_VARIABLES) {
    if (!process.env[name]?.startsWith('https://')) {
      throw new Error(`${name} is "${process.env[name] ?? ''}"; a release needs an HTTPS URL`);
    }
  }
}

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}(?:[\\\\/].*)?$`);
}

if (process.env.NODE_ENV === 'production') {
  checkReleaseUrls();
}

const config = getDefaultConfig(__dirname);

config.resolver.blockList.push(...IGNORED_DIRECTORIES.map(createDirectoryPattern));

// Babel inlines these variables, so a cached module is valid only for the same values.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
