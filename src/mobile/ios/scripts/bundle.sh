#!/bin/bash
# Bundles the JavaScript. With a sentry.properties, a release also uploads its source map.
set -e

bundle="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ -f "$SRCROOT/sentry.properties" ]; then
  manifest=$("$NODE_BINARY" --print "require.resolve('@sentry/react-native/package.json')")
  /bin/bash "$(dirname "$manifest")/scripts/sentry-xcode.sh" "$bundle"
else
  "$bundle"
fi
