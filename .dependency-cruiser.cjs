const NATIVE_LIBRARIES = [
  '@dr\\.pogodin/',
  '@op-engineering/',
  '@react-native-(async-storage|clipboard|community|documents)/',
  '@sentry/',
  'react-native-(bootsplash|haptic-feedback|iap|keychain|localize|nitro-|permissions|share|tts)',
]

const forbid = (name, from, to) => ({ name, severity: 'error', from, to })

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('the-product-stands-alone', { path: '^src/' }, { path: '^(dev|tests|bench)/' }),
    forbid('dev-needs-no-tests', { path: '^dev/' }, { path: '^(tests|bench)/' }),
    forbid(
      'apps-share-only-contracts',
      { path: '^src/([^/]+)/' },
      { path: '^src/', pathNot: '^src/($1|contracts)/' }
    ),
    forbid(
      'native-libraries-stay-in-device',
      { path: '^src/mobile/src/', pathNot: '^src/mobile/src/device/' },
      { path: [...NATIVE_LIBRARIES, '^src/mobile/src/device/'] }
    ),
    forbid(
      'the-design-system-knows-no-feature',
      { path: '^src/mobile/src/(components|theme)/' },
      { path: '^src/mobile/src/(features|screens)/' }
    ),
    forbid(
      'engines-know-no-feature',
      { path: '^src/backend/src/engines/' },
      { path: '^src/backend/src/features/' }
    ),
    forbid(
      'a-feature-keeps-its-tables',
      { path: '^src/backend/src/features/([^/]+)/', pathNot: '\\.table\\.ts$' },
      { path: '\\.(table|repository)\\.ts$', pathNot: '^src/backend/src/features/$1/' }
    ),
    forbid(
      'routes-call-services',
      { path: '\\.(controller|gateway)\\.ts$' },
      { path: '\\.(table|repository)\\.ts$' }
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
}
