import pytest

from tests.support.teams import Team, grant_plan


@pytest.fixture
def owner(create_account):
    """An independent worker on Pro."""
    return grant_plan(create_account(), "pro")


@pytest.fixture
def viewer(create_account):
    return create_account()


@pytest.fixture
def team(create_account):
    return Team(create_account())


@pytest.fixture
def worker(team, create_account):
    return team.add_worker(create_account())
