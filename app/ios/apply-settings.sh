#!/bin/sh
# An Xcode build phase: checks the build settings and bundles Firebase's file, if there is one.
set -eu

if [ "$CONFIGURATION" = Release ] && [ -z "${QUADLET_SERVER_HOST:-}" ]; then
  echo "error: A release build needs QUADLET_SERVER_HOST in ios/Local.xcconfig" >&2
  exit 1
fi

source_file="$SRCROOT/Quadlet/GoogleService-Info.plist"
bundled_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"
if [ -f "$source_file" ]; then
  cp "$source_file" "$bundled_file"
else
  rm -f "$bundled_file"
  echo "note: $source_file does not exist, so remote push is disabled"
fi
