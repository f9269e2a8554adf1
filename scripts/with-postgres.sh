#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL cluster, and removes the cluster afterwards.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
[ -d "$bin" ] && PATH="$bin:$PATH"
if ! command -v initdb >/dev/null; then
  echo "PostgreSQL is not installed. On Debian or Ubuntu: apt-get install postgresql" >&2
  exit 1
fi

# Not in TMPDIR, which the postgres user may be unable to enter.
cluster=$(mktemp -d /tmp/test-postgres.XXXXXX)

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" -eq 0 ]; then
  chown postgres "$cluster"
  as_owner=(setpriv --reuid postgres --regid postgres --clear-groups)
fi
in_cluster() { (cd "$cluster" && "${as_owner[@]}" "$@" --pgdata data >/dev/null); }

stop() {
  [ ! -f "$cluster/data/postmaster.pid" ] || in_cluster pg_ctl stop --mode immediate
  rm -rf "$cluster"
}
trap stop EXIT

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log("%s", `${s.address().port}`); s.close(); })')
in_cluster initdb --username postgres --auth trust --encoding UTF8 --no-locale --no-sync
in_cluster pg_ctl start --log log --options "-h 127.0.0.1 -p $port -k '' -N 200" || {
  cat "$cluster/log" >&2
  exit 1
}

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
