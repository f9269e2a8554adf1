#!/usr/bin/env bash
# Builds the Dockerfile and follows the deployment guide, without a Docker engine or a registry of images.
# Runs as root on Linux, and needs buildah, iproute2, micromamba, openssl and Chromium.
set -euo pipefail
cd "$(dirname "$0")/.."

# Not in TMPDIR, which the database's user may be unable to enter.
scratch=$(mktemp -d /tmp/container.XXXXXX)
chmod 755 "$scratch"
trap 'rm -rf "$scratch"' EXIT

install() { micromamba create --yes --quiet --always-copy --override-channels --channel conda-forge --prefix "$@"; }
install "$scratch/tools" caddy=2 docker-compose postgresql=17
install "$scratch/node" nodejs=24 bash coreutils

export CONTAINERS_STORAGE_CONF=$scratch/storage.conf BUILDAH_ISOLATION=chroot BUILDAH_FORMAT=docker
printf '[storage]\ndriver = "vfs"\ngraphroot = "%s"\nrunroot = "%s"\n' "$scratch"/{images,run} >"$CONTAINERS_STORAGE_CONF"

# Stands in for node:24-slim: Node, a shell, this machine's C library and the user `node`.
base=$(buildah from scratch)
root=$(buildah mount "$base")
mkdir -p "$root"/{bin,etc,root,usr/bin,home/node} "$root$scratch"
chmod 1777 "$root/tmp"
mv "$scratch/node" "$root$scratch"
ln -s "$scratch/node/bin/bash" "$root/bin/sh"
ln -s "$scratch/node/bin/env" "$root/usr/bin/env"
ldd "$root$scratch"/node/bin/{node,bash,rm} | grep -oE '\s/(usr/)?lib\S+' | sort -u | xargs cp --parents -t "$root"
cp --parents -t "$root" /lib/*/lib{util,rt,m}.so.*
printf '%s\n' root:x:0:0::/root:/bin/sh node:x:1000:1000::/home/node:/bin/sh >"$root/etc/passwd"
cp "${NODE_EXTRA_CA_CERTS:-/dev/null}" "$root/etc/authorities.pem"
buildah config --env PATH="$scratch/node/bin:/bin" --env NODE_EXTRA_CA_CERTS=/etc/authorities.pem "$base"
buildah commit --quiet --rm "$base" base >/dev/null

buildah build --quiet --pull-never --build-arg NODE_IMAGE=base --volume "$(npm config get cache):/root/.npm" --tag app .

# Caddy signs the certificate of localhost with this authority, which only the test trusts.
openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 30 -subj /CN=test \
  -keyout "$scratch/authority.key" -out "$scratch/authority.pem" 2>/dev/null
echo "127.0.0.1 localhost app" >"$scratch/hosts"

# With a network of their own, the services have their real names and ports, and reach nothing else. They end with it.
CONTAINER_TEST_DIR=$scratch NODE_EXTRA_CA_CERTS=$scratch/authority.pem PATH=$scratch/tools/bin:$PATH \
  unshare --net --pid --fork --kill-child --mount-proc bash -c \
  'ip link set lo up && mount --bind "$CONTAINER_TEST_DIR/hosts" /etc/hosts && npx playwright test container; exit'
