const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNativePlugin = require('eslint-plugin-react-native');
const globals = require('globals');

const SOURCE_DIRECTORY = './frontend/src';

// Each layer lists the other layers that it may import.
const LAYER_IMPORTS = {
  navigation: ['features', 'components', 'context', 'services', 'theme', 'locales', 'domain'],
  features: ['components', 'context', 'services', 'theme', 'locales', 'config', 'domain'],
  components: ['context', 'theme', 'locales', 'domain'],
  context: ['services', 'theme', 'locales', 'config', 'domain'],
  services: ['config', 'domain'],
  platform: ['config', 'domain'],
  locales: ['domain'],
  theme: [],
  config: [],
  domain: [],
};

// Features may reuse these, which import only the ones before them, so no cycle can form.
const SHARED_FEATURES = ['plans', 'pack', 'sessions', 'claims', 'incidents', 'team'];

const NATIVE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-location',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'react-native-maps',
  'react-native-signature-canvas',
  'react-native-webview',
];

const HERMES_MISSING_METHODS = [
  'toSorted',
  'groupBy',
  'fromAsync',
  'isWellFormed',
  'toWellFormed',
  'throwIfAborted',
];
const HERMES_MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `${SOURCE_DIRECTORY}/${layer}`,
  from: SOURCE_DIRECTORY,
  except: [layer, ...allowedLayers, ...(layer === 'features' ? ['navigation/routes.js'] : [])],
  message: `${layer}/ may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const featureZones = readdirSync(path.join(__dirname, SOURCE_DIRECTORY, 'features')).map(
  (feature) => {
    const sharedIndex = SHARED_FEATURES.indexOf(feature);
    const allowedFeatures = SHARED_FEATURES.slice(0, sharedIndex === -1 ? undefined : sharedIndex);
    return {
      target: `${SOURCE_DIRECTORY}/features/${feature}`,
      from: `${SOURCE_DIRECTORY}/features`,
      except: [feature, ...allowedFeatures],
      message: `features/${feature} may import only: ${allowedFeatures.join(', ') || 'itself'}.`,
    };
  },
);

const entryPointZones = [
  { target: './frontend', from: './dev', message: 'Production code does not import dev/.' },
  {
    target: `${SOURCE_DIRECTORY}/App.js`,
    from: `${SOURCE_DIRECTORY}/platform`,
    message: 'Only the entry points import platform/.',
  },
];

const browserBranchSyntax = {
  selector: "Literal[value='web']",
  message: 'The app has no browser branch.',
};
const iconRootImport = { name: 'lucide-react-native', message: 'Import icons/<name>.' };

module.exports = defineConfig([
  { ignores: ['backend/', '**/dist/', '**/.expo/', '**/.local/', '**/*.d.ts', 'test-results/'] },
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@(test)?/',
      'import/resolver': { typescript: { project: path.join(__dirname, 'jsconfig.json') } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse every imported package, and React Native ships Flow source.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { 'newlines-between': 'always', alphabetize: { order: 'asc' } }],
    },
  },
  {
    files: ['frontend/index.js', 'frontend/src/**/*.js'],
    ignores: ['**/*.test.js'],
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...entryPointZones] },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: [iconRootImport],
          patterns: [{ group: NATIVE_MODULES, message: 'Use platform/.' }],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_METHODS.map((property) => ({ property, message: 'Hermes lacks it.' })),
        ...HERMES_MISSING_INTL_CLASSES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
      'no-restricted-syntax': ['error', browserBranchSyntax],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': 'error',
    },
  },
  {
    files: ['frontend/src/{components,features,navigation}/**/*.js'],
    ignores: ['**/*.test.js', 'frontend/src/features/pack/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        browserBranchSyntax,
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a theme colour.',
        },
      ],
    },
  },
  {
    files: ['frontend/src/platform/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { paths: [iconRootImport] }] },
  },
  {
    files: ['**/*.test.js', 'frontend/test/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'frontend/{plugins,scripts}/**', 'dev/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
]);
