#!/usr/bin/env bash
# Fails if regenerating a generated file changes it.
set -euo pipefail
cd "$(dirname "$0")/.."

generated_files=(server/openapi.json src/services/api/generatedApi.ts catalogue/templates/*.json)
checksums=$(shasum "${generated_files[@]}")
npm run --silent generate:api
npm run --silent generate:templates
shasum --check <<<"$checksums"
