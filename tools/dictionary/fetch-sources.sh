#!/usr/bin/env bash
# Unpacks the Debian and npm source packages into sources/. Installs nothing.
set -euo pipefail

mkdir -p "$(dirname "$0")/sources/naughty-words"
cd "$(dirname "$0")/sources"

apt-get download scowl=2020.12.07-2
dpkg-deb --extract scowl_2020.12.07-2_all.deb scowl

npm pack --silent naughty-words@1.2.0
tar --extract --file naughty-words-1.2.0.tgz --directory naughty-words --strip-components 1
