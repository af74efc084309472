import pytest

from tests.support.factories import create_email
from tests.support.teams import Team


@pytest.fixture
def owner(create_account):
    """An independent worker on Pro."""
    return create_account(plan="pro")


@pytest.fixture
def viewer(create_account):
    return create_account()


@pytest.fixture
def team(create_account):
    return Team(create_account())


@pytest.fixture
def worker(team, create_account):
    return team.add_worker(create_account())


@pytest.fixture
def email():
    """An address without an account."""
    return create_email()
