/** The routes run as each phone would load them, with that platform's files and native module stand-ins. */
function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/tests/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/native-modules.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^sql.js$': 'sql.js/dist/sql-wasm-inline.js' },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(sql-template-tag|@shopify|'),
    ),
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
