#!/bin/sh
# Xcode build phase: a release build needs the media store's HTTPS address.
set -e

[ "$CONFIGURATION" = Debug ] && exit 0

case "$MEDIA_BASE_URL" in
  https://?*) ;;
  *)
    echo "error: MEDIA_BASE_URL must be an https:// URL in a release build, but is" \
      "\"$MEDIA_BASE_URL\". Pass MEDIA_BASE_URL=https://... to xcodebuild (docs/release.md)." >&2
    exit 1
    ;;
esac
