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

/** Tailwind classes that NativeWind drops on Android, or that remount a view when they appear. */
const BROWSER_CLASS =
  '/(^|\\s)((fixed|sticky|block|inline|grid|truncate)(\\s|$)|(hover:|inline-|grid-|whitespace-|break-|cursor-|space-[xy]-|divide-|transition))/';

const BROWSER_SYNTAX = [
  {
    selector: `JSXAttribute[name.name=/[cC]lassName$/] :matches(Literal[value=${BROWSER_CLASS}], TemplateElement[value.raw=${BROWSER_CLASS}])`,
    message: 'This class works only in the browser preview.',
  },
  {
    selector:
      'JSXOpeningElement:matches([name.object.name="Animated"], [name.name=/^(SectionList|Slider)$/]) > JSXAttribute[name.name=/[cC]lassName$/]',
    message: 'NativeWind does not map className on this component. Use style.',
  },
  {
    selector:
      'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
    message:
      'NativeWind drops a function-valued style on Android. Use active: classes.',
  },
  {
    selector:
      'JSXExpressionContainer > LogicalExpression[operator="&&"][left.property.name="length"]',
    message: 'A length of 0 renders as text outside <Text>. Compare it with 0.',
  },
];

const BLURRING_SCROLL_VIEW = {
  selector:
    'JSXOpeningElement[name.name=/^(FlatList|ScrollView)$/]:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"][value.value="always"]))',
  message:
    'Set keyboardShouldPersistTaps="always"; otherwise a tap blurs the field of the companion.',
};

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
  ignorePatterns: ['build/', 'server/', 'generated/', '.venv/', '/android/'],
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['App.tsx', 'src/**/*.ts', 'src/**/*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports([PLATFORM_APIS], [NATIVE_IMPORTS]),
        'no-console': 'error',
        'no-restricted-syntax': ['error', ...BROWSER_SYNTAX],
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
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
      files: ['src/keyboard/**/*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-syntax': [
          'error',
          ...BROWSER_SYNTAX,
          BLURRING_SCROLL_VIEW,
        ],
      },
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
    {
      files: ['e2e/**'],
      // Playwright's fixtures call a function named `use`, which is not React's.
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
