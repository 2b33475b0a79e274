const shared = {
    testEnvironment: '<rootDir>/test/environment.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
};

const phone = (platform) => ({
    ...shared,
    preset: `jest-expo/${platform}`,
    // The app relies on the React Compiler, so the tests compile it as Metro does.
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
        ],
    },
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setupPhone.tsx'],
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            ...shared,
            displayName: 'logic',
            testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
            setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        },
        phone('ios'),
        phone('android'),
    ],
};
