from benchmarks.scenarios.dataset import create_dataset
from benchmarks.scenarios.runner import run_scenarios


def test_no_query_count_grows_with_the_rows(api, context, database_snapshot):
    def count_queries(row_count):
        dataset = create_dataset(context, row_count=row_count, rare_row_count=row_count)
        calls = run_scenarios(api, context, dataset)
        database_snapshot.restore()
        return {route_name: call.query_count for route_name, call in calls.items()}

    assert count_queries(3) == count_queries(1)
