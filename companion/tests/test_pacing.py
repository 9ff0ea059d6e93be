import pytest

from camera_remote.core.pacing import DeskShare, DrawScale, PictureWindow, picture_size


def redraw(desk, at, cost):
    desk.leave(at, changed_scene=True)
    desk.enter(at + cost)


def test_the_desk_follows_every_pose_only_where_a_redraw_is_cheap():
    desk = DeskShare()
    for at in (1, 2, 3):
        redraw(desk, at, 0.004)
    assert desk.is_due(3.004)
    for at in (4, 5):
        redraw(desk, at, 0.1)
    assert (desk.is_due(5.4), desk.is_due(5.6)) == (False, True)


def test_the_desk_waits_longer_during_a_take():
    desk = DeskShare()
    for at in (1, 2, 3):
        redraw(desk, at, 0.1)
    desk.is_recording = True
    assert (desk.is_due(3.8), desk.is_due(4)) == (False, True)


def settled_scale(draws, cost_at):
    for _ in range(60):
        draws.drew(cost_at(draws.scale))
    return draws.scale


def test_pictures_shrink_on_a_heavy_scene_and_grow_back():
    draws = DrawScale()
    assert settled_scale(draws, lambda scale: 0.25 * scale**2) == 0.5
    assert settled_scale(draws, lambda scale: 0.02 * scale**2) == 1


def test_pictures_keep_their_size_where_shrinking_gains_nothing():
    assert settled_scale(DrawScale(), lambda scale: 0.2 + 0.01 * scale) == 1


def test_an_acknowledgement_covers_the_pictures_before_it():
    window = PictureWindow()
    window.sent(1, 0)
    window.sent(2, 0)
    assert not window.is_open
    window.acknowledge(2, 0)
    window.sent(3, 0)
    assert window.is_open


def test_pictures_shrink_on_a_slow_link_and_grow_back():
    window = PictureWindow()

    def exchange(count, seconds):
        for sequence in range(count):
            window.sent(sequence, 0)
            window.acknowledge(sequence, seconds)
        return window.scale

    assert [exchange(2, 0.3), exchange(4, 0.3), exchange(60, 0.01)] == [1, 0.5, 1]


@pytest.mark.parametrize(("aspect", "size"), [(16 / 9, (1280, 720)), (9 / 16, (720, 1280)), (842 / 595, (1280, 904))])
def test_picture_sizes_are_even(aspect, size):
    assert picture_size(aspect, 1280) == size
