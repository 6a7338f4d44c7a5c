#!/bin/sh
# Xcode build phase: only a debug build may reach Metro and the local media server over HTTP.
set -e

[ "$CONFIGURATION" = Debug ] || exit 0

built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$built_plist"
plutil -replace NSLocalNetworkUsageDescription \
  -string 'Debug builds load code and photos from your computer.' "$built_plist"
