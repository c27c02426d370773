module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test/unit'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(uuid|d3-geo|d3-array|internmap)/)'],
  testTimeout: 60_000,
};
