from __future__ import annotations

from ..core import clocks
from ..core.clocks import Moment
from ..core.errors import Refusal
from ..core.pose import Pose
from ..core.robot import RobotRun
from ..scene import robot_poses
from ..scene.rays import Ground
from .stage import Stage

STEP_UP_M = 0.5  # The ray starts this far above the camera: enough for a slope, too little to reach a bridge.


class Movement:
    """The modes: where the phone's poses, the robot and the ground put the camera."""

    def __init__(self, stage: Stage) -> None:
        self.mode = "dop"
        self.is_paused = False
        self.mesh_name: str | None = None
        self.height_above_m = 1.5
        self.is_off_mesh = False
        self.robot: RobotRun | None = None
        self._stage = stage

    def receive(self, camera_id: str, epoch: int, samples: list[tuple[Pose, Moment]]) -> None:
        if not self.robot and (camera_id, epoch) == (self._stage.target_id, self._stage.epoch):
            self._stage.move(self._over_ground(samples))

    def set_mode(self, mode: str) -> None:
        if mode == self.mode:
            return
        before, self.mode = self.mode, mode
        self.stop_robot()
        if before == "terrain":
            self._stage.raise_epoch()
        self._settle()

    def select_ground(self, mesh_name: str | None, height_above_m: float) -> None:
        had_ground = self.mode == "terrain" and self.mesh_name is not None
        self.mesh_name, self.height_above_m = mesh_name, height_above_m
        if had_ground and mesh_name is None:
            self._stage.raise_epoch()
        self._settle()

    def refuse_during_run(self) -> None:
        if self.robot:
            raise Refusal("busy", "The robot is running", "robotRunning")

    def run_robot(self) -> None:
        self.refuse_during_run()
        self.robot = RobotRun(robot_poses.load(self._stage.camera()), clocks.now())
        self._stage.cut()
        self.advance(clocks.now())

    def stop_robot(self) -> None:
        if self.robot:
            self.robot = None
            self._stage.raise_epoch()

    def advance(self, now: float) -> None:
        if self.robot and (passed := self.robot.advance(now)):
            self._stage.move([(pose, Moment.ours(at)) for pose, at in passed])
            if self.robot.is_finished:
                self.stop_robot()

    def _settle(self) -> None:
        self.is_off_mesh = False
        if self.mode == "terrain" and self.mesh_name and self._stage.driver:
            self._stage.move(self._over_ground([(self._stage.driver.shot.pose, Moment.ours(clocks.now()))]))

    def _over_ground(self, samples: list[tuple[Pose, Moment]]) -> list[tuple[Pose, Moment]]:
        if self.mode != "terrain" or self.mesh_name is None:
            return samples
        ground, z = Ground(self.mesh_name), self._stage.target.shot.pose.position[2]
        placed = []
        for pose, moment in samples:
            height = ground.height_below(pose.at_height(z + STEP_UP_M).position)
            self.is_off_mesh = height is None
            z = z if height is None else height + self.height_above_m
            placed.append((pose.at_height(z), moment))
        return placed
