const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@noble',
  '@formatjs',
  '@sentry',
  'canonicalize',
  'react-error-boundary',
  'standard-navigation',
];

const sharedConfig = {
  transform: { '\\.m?js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/frontend/src/$1',
    '^@test/(.*)$': '<rootDir>/frontend/test/$1',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^canonicalize$': '<rootDir>/node_modules/canonicalize/lib/canonicalize.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  modulePathIgnorePatterns: ['<rootDir>/backend', '/dist/_expo'],
  clearMocks: true,
};

const LOGIC_TESTS = '<rootDir>/frontend/src/(domain|services)/';

function createDeviceProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/frontend/test/setupDevice.js'],
    testMatch: ['<rootDir>/frontend/**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', LOGIC_TESTS],
  };
}

module.exports = {
  // With an empty cache, the first render of a file also compiles the lazy imports of React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testRegex: 'frontend/src/(domain|services)/.*\\.test\\.js$',
    },
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
