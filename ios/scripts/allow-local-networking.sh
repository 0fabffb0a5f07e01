#!/bin/sh
# Xcode build phase. Lets a Debug build reach Metro and the development server over HTTP.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'This debug build connects to the development server.' "$info_plist"
fi
