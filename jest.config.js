/** Packages that ship untranspiled source or only ES modules. Each entry is a prefix of a package name. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'encoding-sniffer',
  'htmlparser2',
  'entities',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'p-limit',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '<rootDir>/test/ui/environment.js',
    moduleNameMapper: {
      '^@sqlite.org/sqlite-wasm$': '<rootDir>/test/ui/sqliteWasm.js',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: {
      // The app's own files pass through the React Compiler, as they do in a build.
      '^(?!.*/node_modules/).+\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '<rootDir>/test/ui/environment.js',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/ui/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
