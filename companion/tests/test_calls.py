import math
import re
import unicodedata
from pathlib import Path

import pytest

from camera_remote.core.calls import CALLS, check_call
from camera_remote.core.errors import Refusal
from camera_remote.core.names import clean_name, take_name


def refusal_of(method, params, role="director"):
    with pytest.raises(Refusal) as refused:
        check_call(method, params, role)
    return refused.value.reason, refused.value.detail


def pose_params(**sample):
    return {"cameraId": "a", "epoch": 1, "samples": [{"position": [0, 0, 0], "rotation": [0, 0, 0, 1], **sample}]}


def test_the_protocol_page_lists_exactly_the_calls():
    page = (Path(__file__).parents[2] / "docs" / "protocol.md").read_text(encoding="utf-8")
    table = page.partition("## Calls")[2].partition("\n## ")[0]
    first_cells = "".join(re.findall(r"^\|([^|]+)", table, re.MULTILINE))
    assert set(re.findall(r"`([^`]+)`", first_cells)) == set(CALLS)


@pytest.mark.parametrize(
    ("method", "role"),
    [("pose", "focus"), ("rec.start", "focus"), ("lens", "camera"), ("focus.pick", "camera"), ("play", None)],
)
def test_a_call_of_another_role_is_refused(method, role):
    assert refusal_of(method, {}, role) == ("wrongRole", None)


@pytest.mark.parametrize("value", [math.nan, math.inf, -1, 7.9, 300.1, 10**400, "50", True, None, [50]])
def test_a_bad_number_is_refused(value):
    assert refusal_of("lens", {"lensMm": value})[0] == "invalid"


@pytest.mark.parametrize(
    "sample",
    [{"rotation": [0, 0, 0, 0]}, {"position": [0, 0]}, {"position": [0, math.nan, 0]}, {"t": "now"}, {"t": math.inf}],
)
def test_a_bad_sample_is_refused(sample):
    assert refusal_of("pose", pose_params(**sample))[0] == "invalid"


def test_handlers_get_clean_values_and_nothing_else():
    assert check_call("aperture", {"fStop": 2, "t": None, "extra": 1}, "focus") == {"f_stop": 2.0}
    [(pose, t)] = check_call("pose", pose_params(rotation=[0, 0, 0, 2]), "camera")["samples"]
    assert (pose.rotation, t) == ((0, 0, 0, 1), None)


@pytest.mark.parametrize(
    ("name", "detail"),
    [
        (" \u200b", "nameBlank"),
        ("\u3164\ufe0f", "nameBlank"),
        ("가" * 41, "nameTooLong"),
        ("a\nb", "nameCharacters"),
        ("a\0", "nameCharacters"),
    ],
)
def test_a_bad_name_is_refused_with_the_cause(name, detail):
    assert refusal_of("camera.add", {"id": "a", "name": name}) == ("invalid", detail)


def test_decomposed_hangul_is_the_same_name():
    assert clean_name("name", unicodedata.normalize("NFD", " 가" + "나" * 39)) == "가" + "나" * 39


@pytest.mark.parametrize("name", ["../../etc", "a#b{c}", "CON", "🎥", '"; rm', "가" * 40, "a/b\\c:d"])
def test_a_take_name_is_plain_and_fits_an_object_name(name):
    made = take_name(name, name, 1234, lambda _: False)
    assert re.fullmatch(r"[\w-]+_T1234", made)
    assert len(made.encode()) <= 63


def test_a_take_name_steps_around_those_in_use():
    taken = {"street_CamA_T003", "street_CamA_T003_2"}
    assert take_name("street", "CamA", 3, taken.__contains__) == "street_CamA_T003_3"
