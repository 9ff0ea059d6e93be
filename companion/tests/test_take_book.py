import struct

import pytest

from camera_remote.core import clocks, limits
from camera_remote.core.errors import Refusal
from camera_remote.core.journal import MotionLog
from camera_remote.core.mp4 import playable_seconds
from camera_remote.core.take_book import TakeBook
from camera_remote.core.takes import Recording, Take


def box(kind, body):
    return struct.pack(">I4s", len(body) + 8, kind) + body


TWO_SECONDS = box(b"mdat", b"pictures") + box(b"moov", box(b"mvhd", struct.pack(">12xII", 1000, 2000) + bytes(80)))


def shoot(book, folder, phase="ended"):
    index = book.next_index()
    take = Take(f"take{index}", index, f"T{index}", 1, "2027-01-01T00:00:00.000Z", phase=phase)
    recording = Recording(f"video{index}", take.id, "camera", "Camera", str(folder / f"{index}.mp4"))
    (folder / f"{index}.mp4").write_bytes(TWO_SECONDS)
    if phase == "ended":
        recording.settle()
    book.save(take, recording)
    return take, recording


@pytest.fixture
def reopen(tmp_path):
    return lambda blend="/a.blend", scene="Scene": TakeBook(tmp_path, blend, scene)


def test_takes_belong_to_their_file_and_scene(reopen, tmp_path):
    shoot(reopen(), tmp_path)
    assert [book.next_index() for book in (reopen(), reopen("/b.blend"), reopen(scene="Other"))] == [2, 1, 1]


def test_a_torn_line_costs_only_itself(reopen, tmp_path):
    shoot(reopen(), tmp_path)
    [journal] = (tmp_path / "takes").iterdir()
    journal.write_bytes(journal.read_bytes() + b'\xff[]\n{"v":2,"take":{}}\n{"v":1,"take":{"id":"to')
    shoot(reopen(), tmp_path)
    assert list(reopen().takes) == ["take1", "take2"]


def test_a_take_that_blender_died_in_comes_back_with_its_samples_and_video(reopen, tmp_path):
    take, _ = shoot(reopen(), tmp_path, "recording")
    log = MotionLog(tmp_path, take.id)
    log.add("lensMm", 0, 0, 35)
    log.flush(1.5)

    book = reopen()
    take, recording = book.takes["take1"], book.recordings["video1"]
    assert (book.state_of(take), take.end_reason, take.motion_seconds) == ("done", "interrupted", 1.5)
    assert (recording.mac_state, recording.phone_state, recording.duration_s) == ("saved", "failed", 2)


def test_a_video_that_its_encoder_finishes_after_the_restart_counts_as_saved(reopen, tmp_path):
    shoot(reopen(), tmp_path, "recording")
    (tmp_path / "1.mp4").write_bytes(TWO_SECONDS[:16])
    book = reopen()
    recording = book.recordings["video1"]
    book.look_for_late_videos(clocks.now() + 2)
    assert recording.mac_state == "failed"

    (tmp_path / "1.mp4").write_bytes(TWO_SECONDS)
    book.changed.clear()
    book.look_for_late_videos(clocks.now() + 4)
    assert (recording.mac_state, recording.error_text, book.changed) == ("saved", "noPhone", {"take1"})


def test_the_first_save_takes_along_only_this_files_takes(reopen, tmp_path):
    shoot(reopen(""), tmp_path)
    unsaved = reopen("")
    shoot(unsaved, tmp_path)
    unsaved.move_to("/new.blend", "Scene")
    assert list(reopen("/new.blend").recordings) == ["video2"]


def test_one_phone_at_a_time_saves_a_recording(reopen, tmp_path):
    book = reopen()
    take, recording = shoot(book, tmp_path)
    book.report("a", recording.id, "transferring", None)
    with pytest.raises(Refusal) as refused:
        book.report("b", recording.id, "pending", None)
    assert (refused.value.detail, book.state_of(take)) == ("otherPhone", "saving")

    book.phone_left("a")
    assert (recording.error_text, book.state_of(take)) == ("phoneLeft", "done")
    book.report("b", recording.id, "saved", None)
    assert reopen().recordings[recording.id].phone_state == "saved"


@pytest.mark.parametrize(("excess", "phone_state"), [(0, "pending"), (1, "tooLarge")])
def test_only_a_file_over_the_limit_is_too_large(reopen, tmp_path, monkeypatch, excess, phone_state):
    monkeypatch.setattr(limits, "PHONE_FILE_BYTES", len(TWO_SECONDS) - excess)
    assert shoot(reopen(), tmp_path)[1].phone_state == phone_state


@pytest.mark.parametrize("content", [b"", TWO_SECONDS[:16], TWO_SECONDS[:-1], b"\0\0\0\0mdat" + TWO_SECONDS])
def test_an_unfinished_video_is_not_playable(tmp_path, content):
    (tmp_path / "cut.mp4").write_bytes(content)
    assert playable_seconds(tmp_path / "cut.mp4") is None
