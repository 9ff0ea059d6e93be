import pytest

from camera_remote.core.clocks import PhoneClock


def after(earlier):
    clock = PhoneClock()
    clock.succeed(earlier)
    return clock


def test_stamps_run_on_exactly_across_reconnects_on_a_slower_link():
    first = PhoneClock()
    rec = first.moment(1000, 50.0)
    never_stamped = after(first)
    assert after(never_stamped).moment(9000, 58.4).since(rec) == 8


def test_a_restarted_app_is_placed_by_arrival():
    first = PhoneClock()
    rec = first.moment(600_000, 50.0)
    assert after(first).moment(200, 70.0).since(rec) == pytest.approx(20)


def test_messages_that_waited_for_a_frozen_blender_do_not_shift_the_clock():
    clock = PhoneClock()
    clock.observe(0, 50.0)
    for second in range(1, 16):
        clock.observe(second * 1000, 110.0)
    assert clock.offset == 50
