#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
# Usage: scripts/with-postgres.sh npx vitest run apps/server
set -euo pipefail

bin=${POSTGRES_BIN:-$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)}
if [ ! -x "$bin/initdb" ]; then
  echo "PostgreSQL was not found. Install the postgresql package, or set POSTGRES_BIN." >&2
  exit 1
fi

folder=$(mktemp -d)
as_owner=()
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

stop() {
  if [ -f "$folder/data/postmaster.pid" ]; then postgres pg_ctl stop -m immediate; fi
  rm -rf "$folder"
}
trap stop EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
password=$(node -p "crypto.randomUUID()")
echo "$password" >"$folder/password"
chmod a+r "$folder/password"

postgres initdb --username=cashier --pwfile="$folder/password" --auth=password --encoding=UTF8 --locale=C --no-sync
postgres pg_ctl start --wait --log="$folder/log" \
  -o "-c listen_addresses=127.0.0.1 -c port=$port -c unix_socket_directories='' -c max_connections=200 ${POSTGRES_OPTIONS:-}"

PATH="$bin:$PATH" TEST_DATABASE_URL="postgres://cashier:$password@127.0.0.1:$port/postgres" "$@"
