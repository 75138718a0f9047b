#!/usr/bin/env bash
# Unpacks the Hunspell packages of the non-English dictionaries into sources/hunspell/.
# Installs nothing. Every package is under a permissive or weak-copyleft licence.
set -euo pipefail

packages=(
  bg@2.0.0 ca@3.0.0 da@6.0.0 el@4.0.0 es@4.0.0 fr@3.0.0 hr@2.0.0
  hu@3.0.0 lt@2.0.0 lv@2.0.0 nl@2.0.0 pl@2.0.0 pt@4.0.0 pt-pt@2.0.0 ro@3.0.0
  ru@3.0.0 sk@2.0.0 sl@3.0.0 sr@3.0.2 sv@4.0.0 tr@2.0.0
)

mkdir -p "$(dirname "$0")/sources/hunspell"
cd "$(dirname "$0")/sources/hunspell"

for package in "${packages[@]}"; do
  name="${package%@*}"
  archive="$(npm pack --silent "dictionary-$package")"
  mkdir -p "$name"
  tar --extract --file "$archive" --directory "$name" --strip-components 1
done
