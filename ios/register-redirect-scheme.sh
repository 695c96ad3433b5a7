#!/bin/sh
# An Xcode build phase. Writes the reversed Google client id from build-config.json into the built Info.plist, as the
# scheme of its second URL type. src/api/buildConfig.ts derives the redirect URL from the same id.
set -eu

client_id=$(plutil -extract googleDriveIosClientId raw -o - "$SRCROOT/../build-config.json")
reversed_client_id=$(echo "$client_id" | awk -F. '{ for (i = NF; i > 1; i--) printf "%s.", $i; print $1 }')

/usr/libexec/PlistBuddy \
  -c "Set :CFBundleURLTypes:1:CFBundleURLSchemes:0 ${reversed_client_id:-app.foldout}" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
