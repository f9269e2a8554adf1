#!/usr/bin/env bash
# Installs the package outside the checkout, from `npm pack` and from the git URL of HEAD, and tries its command.
set -euo pipefail
cd "$(dirname "$0")/.."
checkout=$PWD
name=migraine-nutrition-therapy

scratch=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server" 2>/dev/null; rm -rf "$scratch"' EXIT

fail() {
  echo "Package check failed: $1" >&2
  exit 1
}

get() {
  node -e 'fetch(process.argv[1]).then(async (reply) => {
    if (!reply.ok) throw new Error(`${reply.url} answered ${reply.status}`);
    console.log(await reply.text());
  })' "$1"
}

check() {
  local place=$scratch/$1 source=$2 url='' page script
  mkdir -p "$place/home" "$place/cwd"
  cd "$place/cwd"
  npm install --global --install-links --prefix "$place/prefix" --no-audit --no-fund --loglevel error "$source"

  touch "$place/log" "$place/installed"
  env -i PATH="$PATH" HOME="$place/home" PORT=0 "$place/prefix/bin/$name" >"$place/log" 2>&1 &
  server=$!
  for _ in {1..120}; do
    url=$(grep -om 1 'http://[0-9.:]*' "$place/log") && break
    kill -0 "$server" 2>/dev/null || break
    sleep 1
  done
  [ -n "$url" ] || fail "the command did not start: $(cat "$place/log")"

  [[ $(get "$url/api/health") == *'"status":"ok"'* ]] || fail "the API does not answer"
  [[ $(get "$url/api/lessons") == *'"order":28'* ]] || fail "the lessons are missing"
  page=$(get "$url/")
  script=$(grep -om 1 '/assets/[^"]*\.js' <<<"$page") || fail "the page loads no script"
  for path in "$script" /manifest.webmanifest /icon-192.png /sw.js; do get "$url$path" >/dev/null; done

  kill "$server"
  wait "$server" || fail "the command did not stop cleanly: $(cat "$place/log")"
  server=

  [ -n "$(find "$place/home" -name PG_VERSION)" ] || fail "there is no database in the user's data folder"
  [ -z "$(find "$place/prefix" "$place/cwd" -newer "$place/installed")" ] ||
    fail "the command wrote into its own folder or the current one"
  echo "Installed from $1, the command serves the app and the API, and keeps its data in the user's folder."
}

npm pack --loglevel error --pack-destination "$scratch" >/dev/null
check tarball "$scratch/$name"-*.tgz
check git "git+file://$checkout"
