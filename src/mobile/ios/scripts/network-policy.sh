#!/bin/bash
# A debug build may reach Metro and the dev server over plain HTTP. A release may not.
set -e

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Reaches Metro and the dev server.' "$plist"
elif [[ "$HEARLEAF_SERVER_URL" != https://?* ]]; then
  echo 'error: Set HEARLEAF_SERVER_URL to an https:// address. See docs/phone.md.'
  exit 1
fi
