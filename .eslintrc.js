const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Outside dev/, only tests import dev/.',
};

const NATIVE_IMPORTS = {
  group: [
    '**/native/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-keychain',
  ],
  message: 'Only src/native imports native modules. Use Services.',
};

const VIEW_IMPORTS = {
  group: [
    'react',
    'react-native',
    'react-native-*',
    '**/components/*',
    '**/keyboard/**',
    '**/screens/**',
  ],
  message: 'Rule modules import neither React nor components.',
};

const ICON_BARREL = {
  name: 'lucide-react-native',
  message:
    'Import lucide-react-native/icons/<name>; the package root adds 2 MB.',
  allowTypeImports: true,
};

const PLATFORM_APIS = {
  name: 'react-native',
  importNames: ['NativeModules', 'TurboModuleRegistry', 'Platform'],
  message: 'Platform access goes through Services.',
};

const ACTIVITY_APIS = {
  name: 'react-native',
  importNames: [
    ...PLATFORM_APIS.importNames,
    'Alert',
    'Dimensions',
    'Modal',
    'TextInput',
    'useWindowDimensions',
  ],
  message: 'The keyboard has no Activity; see docs/android.md.',
};

function restrictImports(paths, patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [ICON_BARREL, ...paths], patterns: [DEV_IMPORTS, ...patterns] },
    ],
  };
}

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const RULE_DIRECTORIES = [
  'account',
  'ai',
  'api',
  'clipboard',
  'editor',
  'emoji',
  'languages',
  'prediction',
  'settings',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'generated/', '.venv/', 'android/'],
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.ts', 'src/**/*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports([PLATFORM_APIS], [NATIVE_IMPORTS]),
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...[
            'Buffer',
            '__DEV__',
            'crypto',
            'document',
            'fetch',
            'localStorage',
            'location',
            'navigator',
            'process',
            'structuredClone',
            'window',
          ].map(name => ({
            name,
            message:
              'App code runs on Hermes and reaches the platform through Services.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'DisplayNames',
            'ListFormat',
            'Locale',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
        ],
      },
    },
    {
      files: ['src/native/**/*.ts'],
      excludedFiles: TEST_FILES,
      rules: restrictImports([], []),
    },
    {
      files: ['src/keyboard/**/*.ts', 'src/keyboard/**/*.tsx'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(
        [ACTIVITY_APIS],
        [
          NATIVE_IMPORTS,
          {
            group: [
              '**/screens/**',
              '@react-navigation/*',
              'react-native-safe-area-context',
            ],
            message: ACTIVITY_APIS.message,
          },
        ],
      ),
    },
    {
      files: RULE_DIRECTORIES.map(directory => `src/${directory}/**/*.ts`),
      excludedFiles: TEST_FILES,
      rules: restrictImports([], [NATIVE_IMPORTS, VIEW_IMPORTS]),
    },
    {
      files: ['dev/**', 'e2e/**', 'tools/**'],
      env: { browser: true, node: true },
    },
  ],
};
