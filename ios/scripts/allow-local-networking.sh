#!/bin/sh
# Xcode build phase. Lets a debug build reach Metro and the development API over HTTP, by editing
# the built Info.plist. A release build keeps the App Transport Security default, HTTPS only.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'This debug build connects to the development server on your network.' "$info_plist"
fi
