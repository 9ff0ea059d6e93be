"""What earlier releases wrote must go on opening, and nothing that a disk does to it may keep the companion shut."""

import json
import unicodedata

import pytest

from camera_remote.core.journal import Journal, MotionLog
from camera_remote.core.settings import Settings
from camera_remote.core.take_book import TakeBook

TAKES_FILE = "takes/5ec494310c6fbd5e55532fff.jsonl"
MOTION_FILE = "motion/72f1e703251fa57f8324cba8.jsonl"
TAKE = json.loads("""{"id": "first", "index": 3, "name": "street_CamA_T003", "start_frame": 10,
    "started_at": "2027-01-01T00:00:00.000Z", "fps": 24.0, "source_name": "CamA", "source_settings": {"shift_x": 0.1},
    "phase": "ended", "duration_s": 0.25, "motion_seconds": 0.25, "aligned_frame": null, "gaps": 0,
    "end_reason": null}""")
RECORDING = json.loads("""{"id": "video", "take_id": "first", "camera_id": "a", "camera_name": "CamA",
    "path": "/videos/street_CamA_T003.mp4", "size_bytes": 900, "duration_s": 0.25, "repeated_frames": 1,
    "mac_state": "saved", "phone_state": "failed", "error_text": "noPhone", "saver": null}""")
TRACKS = json.loads("""{"pose": [[0, 1, 0, 0, 0, 0, 0, 0, 1], [0.25, 1, 6, 0, 0, 0, 0, 0, 1]], "lensMm": [[0, 0, 35]],
    "fStop": [[0, 0, 2.8]], "focusDistanceM": [[0, 0, 4]], "subject": [[0, -1, 0, 0, 0]]}""")
DAMAGE = [None, "7", True, float("nan"), float("inf"), -1e300, 10**400, [], {}]


def store(path, *entries):
    path.parent.mkdir(exist_ok=True)
    path.write_text("".join(json.dumps({"v": 1, **entry}) + "\n" for entry in entries))


def open_book(folder, take=TAKE, recording=RECORDING):
    store(folder / TAKES_FILE, {"take": take}, {"recording": recording})
    return TakeBook(folder, "/street.blend", "Scene")


def keyed_x(folder, *entries):
    store(folder / MOTION_FILE, {"seconds": 0.25, "tracks": TRACKS}, *entries)
    log = MotionLog(folder, "first").load()
    return log.motion.resample(log.seconds, 24, 10).poses[:, 0].tolist()


def test_format_1_of_the_journal_opens(tmp_path):
    book = open_book(tmp_path, {**TAKE, "of_a_later_release": 1})
    assert (vars(book.takes["first"]), vars(book.recordings["video"]), book.next_index()) == (TAKE, RECORDING, 4)
    assert keyed_x(tmp_path) == pytest.approx(range(7))


def test_format_1_of_the_settings_opens_and_is_what_is_written(tmp_path):
    stored = {"v": 1, "folder": str(tmp_path / "촬영"), "previewSize": 640}
    store(tmp_path / "settings.json", stored)
    settings = Settings(tmp_path)
    assert (settings.folder, settings.preview_size) == (stored["folder"], 640)

    settings.update(preview_size=1920)
    assert json.loads((tmp_path / "settings.json").read_text()) == {**stored, "previewSize": 1920}


@pytest.mark.parametrize("content", ["", "null", "[]", '{"v": 1, "fol', "[" * 100_000, '{"v": 2, "previewSize": 640}'])
def test_settings_that_cannot_be_read_give_the_defaults(tmp_path, content):
    (tmp_path / "settings.json").write_text(content)
    settings = Settings(tmp_path)
    assert (settings.preview_size, settings.video_folder(str(tmp_path / "a.blend"))) == (
        1280,
        tmp_path / "Camera Remote",
    )


@pytest.mark.parametrize("damage", [*DAMAGE, "/a\0"], ids=lambda damage: repr(damage)[:9])
def test_a_damaged_setting_costs_only_itself(tmp_path, damage):
    store(tmp_path / "settings.json", {"folder": damage, "previewSize": 640})
    assert (Settings(tmp_path).folder, Settings(tmp_path).preview_size) == ("", 640)
    store(tmp_path / "settings.json", {"folder": str(tmp_path), "previewSize": damage})
    assert (Settings(tmp_path).folder, Settings(tmp_path).preview_size) == (str(tmp_path), 1280)


@pytest.mark.parametrize("damage", DAMAGE, ids=lambda damage: repr(damage)[:9])
def test_a_damaged_field_keeps_nothing_from_opening_or_being_sent(tmp_path, damage):
    damaged = [({**TAKE, name: damage}, RECORDING) for name in TAKE]
    damaged += [(TAKE, {**RECORDING, "mac_state": "writing", name: damage}) for name in RECORDING]
    for records in damaged:
        book = open_book(tmp_path, *records)
        json.dumps(
            [*map(vars, book.takes.values()), *(each.wire() for each in book.recordings.values())], allow_nan=False
        )
        assert book.next_index() in (1, 4)


def test_damaged_samples_stay_out_of_the_keys(tmp_path):
    rows = [[0.1, 1, float("nan"), 0, 0, 0, 0, 0, 1], [0.1, 1, 9, 0, 0, 0, 0, 0, 0], [0.1, 1, 9], "row"]
    entries = [{"seconds": 0.25, "tracks": {"pose": [row]}} for row in rows]
    assert keyed_x(tmp_path, *entries, {"seconds": 1e99, "tracks": {}}) == pytest.approx(range(7))


def test_lines_that_the_disk_refused_follow_later(tmp_path):
    journal = Journal(tmp_path / "blocked", "a")
    (tmp_path / "blocked").touch()
    journal.append([{"n": 1}])
    (tmp_path / "blocked").unlink()
    journal.append([{"n": 2}])
    journal.append([{"n": 3}])
    assert [entry["n"] for entry in journal.read()] == [1, 2, 3]


def test_a_path_in_decomposed_hangul_has_the_same_journal(tmp_path):
    assert Journal(tmp_path, unicodedata.normalize("NFD", "/거리.blend")).path == Journal(tmp_path, "/거리.blend").path
