#!/bin/bash
# An Xcode build phase. React Native's with-environment.sh runs it and sets NODE_BINARY.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  export ENTRY_FILE=dev/phoneEntry.js
else
  (cd "$PROJECT_DIR/.." && "$NODE_BINARY" --import tsx scripts/checkPhoneConfig.js)
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
