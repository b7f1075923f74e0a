#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throw-away PostgreSQL on loopback.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

# Debian keeps the server's programs off PATH.
PATH="$PATH:$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)"
if ! initdb=$(command -v initdb); then
  echo "PostgreSQL is not installed. On Debian: apt-get install postgresql" >&2
  exit 1
fi
bin=$(dirname "$initdb")

folder=$(mktemp -d /tmp/parliament-postgres.XXXXXX)
# PostgreSQL refuses to run as root.
as_owner() (
  cd "$folder"
  if [ "$(id -u)" -eq 0 ]; then runuser -u nobody -- "$@"; else "$@"; fi
)
stop() {
  as_owner "$bin/pg_ctl" --pgdata=data --mode=immediate stop >/dev/null 2>&1 || true
  rm -rf "$folder"
}
trap stop EXIT

password=$(node -p 'crypto.randomUUID()')
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
echo "$password" >"$folder/password"
if [ "$(id -u)" -eq 0 ]; then chown -R nobody "$folder"; fi

as_owner "$bin/initdb" --pgdata=data --username=test --pwfile=password --auth=scram-sha-256 \
  --encoding=UTF8 --locale=C --no-sync >/dev/null
as_owner "$bin/pg_ctl" --pgdata=data --log=log --wait start \
  --options="-p $port -c listen_addresses=127.0.0.1 -c unix_socket_directories=''" >/dev/null ||
  { cat "$folder/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://test:$password@127.0.0.1:$port/postgres" "$@"
