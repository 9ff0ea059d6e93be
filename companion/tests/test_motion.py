import math

import numpy as np
import pytest

from camera_remote.core.clocks import PhoneClock
from camera_remote.core.motion import NOT_FOLLOWING, Motion
from camera_remote.core.pose import Pose
from camera_remote.core.robot import CURVES, RobotPose, RobotRun


def pose_row(x, degrees=0.0):
    half = math.radians(degrees) / 2
    return (x, 0, 0, 0, 0, math.sin(half), math.cos(half))


@pytest.fixture
def motion():
    seeded = Motion()
    seeded.add("pose", (0, 1, *pose_row(0)))
    seeded.add("subject", (0, NOT_FOLLOWING, 0, 0, 0))
    for channel, value in {"lensMm": 50, "fStop": 2.8, "focusDistanceM": 10}.items():
        seeded.add(channel, (0, 0, value))
    return seeded


def test_a_still_take_has_its_seeds_on_every_frame(motion):
    keys = motion.resample(1.0, 24, 10)
    assert keys.frames.tolist() == list(range(10, 35))
    assert keys.poses.tolist() == [list(pose_row(0))] * 25
    assert keys.optics["lensMm"].tolist() == [50] * 25


def test_samples_blend_up_to_250_ms_apart_and_otherwise_hold_then_step(motion):
    for t, x in [(0.2, 2), (0.6, 6), (0.8, 8)]:
        motion.add("pose", (t, 1, *pose_row(x)))
    keys = motion.resample(1.0, 10, 0)
    assert keys.poses[:, 0] == pytest.approx([0, 1, 2, 2, 2, 2, 6, 7, 8, 8, 8])
    assert keys.gaps == 1


def test_nothing_blends_across_an_epoch(motion):
    motion.add("pose", (0.2, 2, *pose_row(2)))
    assert motion.resample(0.2, 10, 0).poses[:, 0] == pytest.approx([0, 0, 2])


def test_samples_from_before_rec_and_out_of_order_count_by_their_stamps(motion):
    for t in (0.15, -0.05):
        motion.add("pose", (t, 1, *pose_row(100 + t)))
    assert motion.resample(0.1, 10, 0).poses[:, 0] == pytest.approx([100, 100.1])


def test_two_whole_turns_never_flip(motion):
    for step in range(1, 21):
        motion.add("pose", (step / 10, 1, *pose_row(0, step * 36 % 360)))
    expected = [pose_row(0, frame * 15)[3:] for frame in range(49)]
    assert motion.resample(2.0, 24, 0).poses[:, 3:] == pytest.approx(np.array(expected), abs=1e-9)


def test_keys_fall_on_whole_frames_when_play_came_between_two(motion):
    motion.add("pose", (0.25, 1, *pose_row(2.5)))
    keys = motion.resample(0.25, 10, -1.25)
    assert keys.frames.tolist() == [-1, 0, 1]
    assert keys.poses[:, 0] == pytest.approx([0.25, 1.25, 2.25])


def test_focus_is_the_depth_of_the_subject_while_it_is_followed(motion):
    motion.add("subject", (0.1, 7, 3, 3, -4))
    motion.add("subject", (0.3, 7, 3, 3, -6))
    motion.add("subject", (0.35, NOT_FOLLOWING, 0, 0, 0))
    assert motion.resample(0.4, 10, 0).optics["focusDistanceM"] == pytest.approx([10, 4, 5, 6, 10])


def test_two_clocks_are_related_by_the_messages_that_waited_least():
    first, second = PhoneClock(), PhoneClock()
    for step, delay in enumerate([0.15, 0.004, 1.0, 0.08]):
        first.observe(8e9 + step * 1000, 50 + step + delay)
        second.observe(-3e5 + step * 1000, 50 + step + 1.005 - delay)
    assert second.moment(-3e5 + 2500, 54).since(first.moment(8e9 + 2000, 54)) == pytest.approx(0.5, abs=0.002)


def test_a_clock_forgets_what_is_not_recent():
    clock = PhoneClock()
    clock.observe(0, 10.0)
    clock.observe(60_000, 70.5)
    assert clock.offset == pytest.approx(10.5)


def test_the_curves_are_the_apps(vectors):
    cases = vectors("easing")
    assert set(cases) == set(CURVES)
    for curve, points in cases.items():
        assert [CURVES[curve](x) for x, _ in points] == pytest.approx([y for _, y in points])


def test_a_robot_run_arrives_on_time_however_rare_the_ticks():
    stops = [(0, 9, "easeOut"), (2, 2, "linear"), (5, 3, "easeIn")]
    run = RobotRun([RobotPose("", "", Pose.from_row(pose_row(x)), *segment) for x, *segment in stops], 100)
    early = run.advance(103.5)
    assert not run.is_finished
    x_at = {round(t - 100, 6): pose.position[0] for pose, t in early + run.advance(200)}
    assert [x_at[t] for t in (0, 1, 2, 3.5, 5)] == pytest.approx([0, 1, 2, 2.75, 5])
    assert (run.is_finished, max(x_at)) == (True, 5)
