from sqlmodel import Session

from dev.demo.family import DemoFamily


def create_demo_data(session: Session, family: DemoFamily) -> None:
    """Add the demo data of this feature."""
