#!/usr/bin/env bash
# Writes server/openapi.json and the app's API types. With --check, fails if either is stale.
set -euo pipefail
cd "$(dirname "$0")/.."

temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT

(cd server && .venv/bin/python -m tallyhoop.openapi) >"$temporary_directory/openapi.json"
node_modules/.bin/openapi-typescript "$temporary_directory/openapi.json" \
  --default-non-nullable=false --output "$temporary_directory/api.generated.ts" >/dev/null

for path in server/openapi.json types/api.generated.ts; do
  generated_path="$temporary_directory/$(basename "$path")"
  if [[ "${1:-}" != --check ]]; then
    cp "$generated_path" "$path"
  elif ! cmp --silent "$generated_path" "$path"; then
    echo "$path is stale. Run: npm run generate:api" >&2
    exit 1
  fi
done
