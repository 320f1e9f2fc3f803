# check_launcher SCRIPT: `npm run SCRIPT` comes up, serves the preview, and stops on Ctrl-C.

wait_until_port_closed() {
  local deadline=$((SECONDS + 30))
  while curl --silent --output /dev/null --max-time 2 "http://127.0.0.1:$1/"; do
    if [ $SECONDS -gt $deadline ]; then
      echo "Port $1 is still open after SIGINT." >&2
      return 1
    fi
    sleep 0.5
  done
}

check_launcher() {
  local api_port preview_port metro_port pid port log_file="$RUN_DIRECTORY/$1.log"
  api_port=$(find_free_port)
  preview_port=$(find_free_port)
  metro_port=$(find_free_port)

  # Job control gives the launcher a process group of its own, as a terminal does.
  set -m
  npm run "$1" -- --api-port "$api_port" --preview-port "$preview_port" --metro-port "$metro_port" \
    </dev/null >"$log_file" 2>&1 &
  pid=$!
  set +m
  wait_for_log_line $pid "$log_file" 'Demo logins'

  local url_path
  for url_path in '/' '/api/dev/logins'; do
    curl --fail --silent --show-error --output /dev/null --header 'Accept: text/html' \
      "http://127.0.0.1:$preview_port$url_path"
  done
  curl --fail --silent --show-error --output /dev/null \
    "http://127.0.0.1:$preview_port/dev/index.bundle?platform=web&dev=true"

  kill -INT -- "-$pid"
  wait $pid || true
  for port in "$api_port" "$preview_port" "$metro_port"; do
    wait_until_port_closed "$port"
  done
  cat "$log_file"
}
