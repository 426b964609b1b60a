#!/bin/bash
# An Xcode build phase. Metro and the local backend use HTTP, which a release never accepts.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
