/** Jest runs only test/native, once under each phone preset. Vitest runs the other unit tests. */
function createProject(platform) {
    const babelOptions = {
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
    };
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        roots: ['<rootDir>/test/native'],
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/native/support/mockNativeModules.ts'],
        transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions], '\\.mjs$': ['babel-jest', babelOptions] },
        transformIgnorePatterns: [
            '/node_modules/(?!(@?react-native|@?expo|standard-navigation|lucide-react-native))',
            '/node_modules/@react-native/babel-preset/',
        ],
    };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 480_000 };
