#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
# POSTGRES_OPTIONS are added to its command line.
set -euo pipefail

programs=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1 || true)
export PATH="${programs:+$programs:}$PATH"
folder=$(mktemp -d)
port=$(node -e 'const s = require("net").createServer().listen(0, "127.0.0.1", () => { process.stdout.write(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres -- env "PATH=$PATH")
fi
postgres() { (cd "$folder" && ${as_owner[@]+"${as_owner[@]}"} "$@" >/dev/null); }

trap 'postgres pg_ctl -D data -m immediate stop || true; rm -rf "$folder"' EXIT
postgres initdb -D data -U postgres -A trust -E UTF8 --no-sync
postgres pg_ctl -D data -l log -w start -o "-h 127.0.0.1 -p $port -k $folder -N 300 ${POSTGRES_OPTIONS:-}"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
