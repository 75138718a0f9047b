const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Large or frequently rewritten directories that hold no app source. */
const UNWATCHED_DIRECTORIES = [
  'android',
  'build',
  'server',
  'test-results',
  'tools',
];

function matchDirectory(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(matchDirectory) },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
