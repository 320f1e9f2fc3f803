from collections.abc import Sequence

MAX_REPORTED_PROBLEM_COUNT = 50


class ImportFileError(Exception):
    """The file cannot be imported. The message has one line per problem."""

    def __init__(self, problems: Sequence[str]) -> None:
        lines = list(problems[:MAX_REPORTED_PROBLEM_COUNT])
        if len(problems) > len(lines):
            lines.append(f"… and {len(problems) - len(lines)} more problems")
        super().__init__("\n".join(lines))


class CellError(ValueError):
    """The value of one cell is invalid."""

    def __init__(self, header: str, cause: str) -> None:
        super().__init__(f'column "{header}": {cause}')
