from benchmarks.scenarios.dataset import create_dataset
from benchmarks.scenarios.runner import run_scenarios

# These writes lock or change each member, profile or open booking, of which there are at most
# 10, 50 and 100.
ROUTES_THAT_WRITE_EACH_ROW = {
    "delete_account",
    "delete_health_data",
    "delete_profile",
    "end_provider_access",
    "set_health_consent",
    "synchronize",
}


def test_no_query_count_grows_with_the_rows(api, context, database_snapshot):
    def call_routes(row_count):
        dataset = create_dataset(context, row_count=row_count, rare_row_count=row_count)
        calls = run_scenarios(api, context, dataset)
        database_snapshot.restore()
        return calls

    small, large = call_routes(1), call_routes(3)

    growing_routes = {name for name in small if large[name].query_count > small[name].query_count}
    assert growing_routes <= ROUTES_THAT_WRITE_EACH_ROW
