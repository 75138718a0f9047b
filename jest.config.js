module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tools'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|nativewind|lucide-react-native))',
  ],
  modulePathIgnorePatterns: ['/\\.venv/'],
  testTimeout: 30000,
  setupFiles: ['./jest.setup.js'],
};
