#!/bin/sh
# Xcode build phase. Bundles the Firebase configuration, if any, and uploads Release symbols.
set -eu

source_file="$SRCROOT/GoogleService-Info.plist"
bundled_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ ! -f "$source_file" ]; then
  echo "warning: $source_file does not exist, so this build sends no crash reports"
  rm -f "$bundled_file"
  exit 0
fi

cp "$source_file" "$bundled_file"
if [ "$CONFIGURATION" = Release ]; then
  "$PODS_ROOT/FirebaseCrashlytics/run"
fi
