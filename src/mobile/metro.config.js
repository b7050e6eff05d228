const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { withSentryConfig } = require('@sentry/react-native/metro')

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['.', '../contracts', '../../node_modules'].map((folder) =>
    path.join(__dirname, folder)
  ),
})

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false })
