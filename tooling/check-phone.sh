#!/usr/bin/env bash
# Runs the steps of a release build that need no SDK: autolinking, codegen, Metro and hermesc.
set -euo pipefail
cd "$(dirname "$0")/.."

export INKLOOM_API_HOST=${INKLOOM_API_HOST:-inkloom.example}
output_directory=out/phone
case $(uname) in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

rm -rf "$output_directory"
mkdir -p "$output_directory"

npx react-native config >"$output_directory/config.json"
node tooling/phone/checkAutolinking.js "$output_directory/config.json"

if ! codegen_log=$(npx react-native codegen --platform all --outputPath "$output_directory/codegen" 2>&1); then
  echo "$codegen_log" >&2
  exit 1
fi
echo "Codegen succeeded"

for platform in ios android; do
  bundle=$output_directory/$platform.js
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" \
    --assets-dest "$output_directory/$platform" "$@" >/dev/null
  node tooling/phone/checkBundleSources.js "$bundle.map"
  "$hermesc" -O -w -emit-binary -out "$output_directory/$platform.hbc" "$bundle"
  echo "$platform bytecode: $(($(wc -c <"$output_directory/$platform.hbc") / 1024)) KiB"
done
