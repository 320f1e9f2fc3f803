# Runs the steps, prints their durations, and lists the failed checks in FAILURE_FILE.

FAILURE_FILE="$RUN_DIRECTORY/failures.txt"

run_step() {
  local start_seconds=$SECONDS
  printf '\n==> %s\n' "$*"
  "$@"
  printf '<== %s: %d s\n' "$*" $((SECONDS - start_seconds))
}

# Like run_step, but a failure is recorded and the run goes on, so that one run reports every failure.
run_check() {
  set +e
  (
    set -e
    trap stop_background_jobs EXIT
    run_step "$@"
  )
  [ $? -eq 0 ] || echo "Failed: $*" >>"$FAILURE_FILE"
  set -e
}

# run_concurrently FOREGROUND_FUNCTION BACKGROUND_FUNCTION: most steps use a single core. Only the first
# function can export variables. The output of the second is printed when both have ended.
run_concurrently() {
  local pid exit_code=0 log_file="$RUN_DIRECTORY/$2.log"
  # A process group of its own lets stop_background_jobs end the function's children too.
  set -m
  "$2" </dev/null >"$log_file" 2>&1 &
  pid=$!
  set +m
  "$1"
  wait $pid || exit_code=$?
  cat "$log_file"
  return $exit_code
}
