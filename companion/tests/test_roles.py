import pytest

from camera_remote.core.errors import Refusal
from camera_remote.core.roles import Roles


@pytest.mark.parametrize(("held", "left"), [("director", []), ("camera", ["focus"]), ("focus", ["camera"])])
def test_director_and_crew_exclude_each_other(held, left):
    roles = Roles()
    roles.claim("a", held)
    assert roles.available("b") == left
    assert roles.available("a") == ["director", "camera", "focus"]
    with pytest.raises(Refusal):
        roles.claim("b", "director")


def test_a_dropped_phone_keeps_its_role_for_75_seconds():
    roles = Roles()
    roles.claim("a", "director")
    roles.mark_away("a", 100)
    assert (roles.presence("director"), roles.available("b")) == ("away", [])
    assert (roles.overdue(175), roles.overdue(175.1)) == ([], ["a"])
    roles.mark_back("a")
    assert (roles.presence("director"), roles.overdue(1000)) == ("connected", [])
