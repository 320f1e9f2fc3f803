from collections import Counter


def test_operation_ids_are_unique(api):
    paths = api.openapi()["paths"].values()

    counts = Counter(operation["operationId"] for path in paths for operation in path.values())

    assert [operation_id for operation_id, count in counts.items() if count > 1] == []


def test_no_schema_is_split_or_shares_its_name(api):
    """A schema with defaults that is both request and response becomes X-Input and X-Output."""
    names = api.openapi()["components"]["schemas"]

    assert [name for name in names if name.endswith(("-Input", "-Output")) or "__" in name] == []
