# Starts MySQL and Redis on free loopback ports, with their data in RUN_DIRECTORY.

find_free_port() {
  python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

# wait_for_log_line PID LOG_FILE PATTERN: fails, printing the log, if PID ends or 180 s pass first.
wait_for_log_line() {
  local deadline=$((SECONDS + 180))
  until grep -qs "$3" "$2"; do
    if ! kill -0 "$1" 2>/dev/null || [ $SECONDS -gt $deadline ]; then
      cat "$2"
      echo "Process $1 did not log \"$3\"." >&2
      return 1
    fi
    sleep 0.5
  done
}

start_mysql() {
  local port log_file="$RUN_DIRECTORY/mysql.log"
  port=$(find_free_port)
  local mysqld=("$TOOL_DIRECTORY/mysql/bin/mysqld" --no-defaults --user="$(id -un)" --datadir="$RUN_DIRECTORY/mysql")
  "${mysqld[@]}" --initialize-insecure --log-error-verbosity=1
  # The data is deleted after the run, so commits need not wait for the disk.
  "${mysqld[@]}" --bind-address=127.0.0.1 --port="$port" --socket="$RUN_DIRECTORY/mysql.sock" --mysqlx=OFF \
    --skip-log-bin --innodb-flush-log-at-trx-commit=0 --innodb-doublewrite=OFF >"$log_file" 2>&1 &
  wait_for_log_line $! "$log_file" 'ready for connections'
  export DATABASE_URL="mysql://root@127.0.0.1:$port/nahbei_dev"
}

start_redis() {
  local port log_file="$RUN_DIRECTORY/redis.log"
  port=$(find_free_port)
  redis-server --bind 127.0.0.1 --port "$port" --save '' --dir "$RUN_DIRECTORY" >"$log_file" 2>&1 &
  wait_for_log_line $! "$log_file" 'Ready to accept connections'
  export REDIS_URL="redis://127.0.0.1:$port"
}

stop_background_jobs() {
  local pid
  for pid in $(jobs -p); do
    # A job that leads a process group of its own is stopped together with its children.
    kill -- "-$pid" 2>/dev/null || kill "$pid" 2>/dev/null || true
  done
  wait
}
