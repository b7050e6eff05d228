const path = require('node:path')

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { alias: { '@': path.join(__dirname, 'src') }, extensions: ['.ts', '.tsx'] },
    ],
    // The preset handles neither zod's `export * as` nor the plural rules' static blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // Has to come last.
    'react-native-worklets/plugin',
  ],
}
