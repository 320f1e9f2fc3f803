# Installs the programs that the checks need. Node, Python and micromamba are prerequisites.

install_debian_packages() {
  local missing_packages=()
  command -v "${CHROMIUM_PATH:-chromium-headless-shell}" >/dev/null || missing_packages+=(chromium-headless-shell)
  command -v redis-server >/dev/null || missing_packages+=(redis-server)
  command -v curl >/dev/null || missing_packages+=(curl)
  if [ ${#missing_packages[@]} -gt 0 ]; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -qq --no-install-recommends "${missing_packages[@]}" >/dev/null
  fi
}

install_poetry() {
  export PATH="$TOOL_DIRECTORY/bin:$PATH"
  if [[ "$(poetry --version 2>/dev/null)" != *'version 2.'* ]]; then
    python3 -m venv "$TOOL_DIRECTORY/poetry"
    "$TOOL_DIRECTORY/poetry/bin/pip" install --quiet 'poetry>=2.2,<3'
    mkdir -p "$TOOL_DIRECTORY/bin"
    ln -sf "$TOOL_DIRECTORY/poetry/bin/poetry" "$TOOL_DIRECTORY/bin/poetry"
    hash -r
  fi
}

install_mysql() {
  if [ ! -x "$TOOL_DIRECTORY/mysql/bin/mysqld" ]; then
    micromamba create --quiet --yes --prefix "$TOOL_DIRECTORY/mysql" --channel conda-forge mysql-server=8.4
  fi
}

install_tools() {
  install_debian_packages
  install_poetry
  install_mysql
}
