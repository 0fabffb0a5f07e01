#!/usr/bin/env bash
# Fails if regenerating a generated file changes it.
set -euo pipefail
cd "$(dirname "$0")/.."

generated_files=(server/openapi.json src/services/api/generatedApi.ts)
checksums=$(shasum "${generated_files[@]}")
npm run --silent generate:api
shasum --check <<<"$checksums"
