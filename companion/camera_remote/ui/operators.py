from typing import Any

import bpy
from bpy.props import BoolProperty, StringProperty

from ..core.errors import Refusal
from ..runtime.companion import Companion
from .service import redraw_panel, service


class CAMERA_REMOTE_OT_start(bpy.types.Operator):
    """Let phones on this network connect"""

    bl_idname = "camera_remote.start"
    bl_label = "Start"

    lan: BoolProperty(  # type: ignore[valid-type]
        description="Listen on the network, not only on this computer", default=True, options={"HIDDEN", "SKIP_SAVE"}
    )

    @classmethod
    def poll(cls, _context: Any) -> bool:
        return service.companion is None and not bpy.app.background

    def execute(self, _context: Any) -> set[str]:
        try:
            service.start(lan=self.lan)
        except OSError as error:
            self.report({"ERROR"}, f"Camera Remote could not open a port: {error.strerror}")
            return {"CANCELLED"}
        return {"FINISHED"}


class _WhileStarted:
    """An operator on the running companion. A refusal becomes a report."""

    report: Any

    @classmethod
    def poll(cls, _context: Any) -> bool:
        return service.companion is not None

    def execute(self, _context: Any) -> set[str]:
        assert service.companion
        try:
            self.act(service.companion)
        except Refusal as refusal:
            self.report({"ERROR"}, str(refusal))
            return {"CANCELLED"}
        if service.companion:
            service.companion.publisher.publish()
        return {"FINISHED"}

    def act(self, companion: Companion) -> None:
        raise NotImplementedError


class CAMERA_REMOTE_OT_stop(_WhileStarted, bpy.types.Operator):
    """Save a running take, disconnect all phones and close the port"""

    bl_idname = "camera_remote.stop"
    bl_label = "Stop"

    def act(self, companion: Companion) -> None:
        service.stop()


class CAMERA_REMOTE_OT_stop_take(_WhileStarted, bpy.types.Operator):
    """End the running take and save it"""

    bl_idname = "camera_remote.stop_take"
    bl_label = "STOP"

    def act(self, companion: Companion) -> None:
        companion.studio.recorder.stop(reason="stoppedAtDesk")


class CAMERA_REMOTE_OT_free_role(_WhileStarted, bpy.types.Operator):
    """Take this role from its phone, so that another can claim it"""

    bl_idname = "camera_remote.free_role"
    bl_label = "Free Role"

    role: StringProperty(options={"HIDDEN"})  # type: ignore[valid-type]

    def act(self, companion: Companion) -> None:
        if device := companion.studio.roles.holder(self.role):
            companion.free_role(device)


class CAMERA_REMOTE_OT_use_take(_WhileStarted, bpy.types.Operator):
    """Render this take: set the scene camera, the frame range and any camera markers in it"""

    bl_idname = "camera_remote.use_take"
    bl_label = "Use This Take"

    take_id: StringProperty(options={"HIDDEN"})  # type: ignore[valid-type]

    def act(self, companion: Companion) -> None:
        companion.studio.recorder.refuse_during_take()
        if cut := companion.studio.library.use(self.take_id):
            self.report({"WARNING"}, f"The take's first {cut} frames lie before frame 0, where no render can start")


class CAMERA_REMOTE_OT_rebuild_take(_WhileStarted, bpy.types.Operator):
    """Key this take's missing camera again from the journal"""

    bl_idname = "camera_remote.rebuild_take"
    bl_label = "Rebuild"

    take_id: StringProperty(options={"HIDDEN"})  # type: ignore[valid-type]

    def act(self, companion: Companion) -> None:
        companion.studio.library.rebuild(self.take_id)


class CAMERA_REMOTE_OT_pick_folder(bpy.types.Operator):
    """Choose where preview videos are saved"""

    bl_idname = "camera_remote.pick_folder"
    bl_label = "Save Videos Here"

    directory: StringProperty(subtype="DIR_PATH")  # type: ignore[valid-type]
    filter_folder: BoolProperty(default=True, options={"HIDDEN"})  # type: ignore[valid-type]

    def invoke(self, context: Any, _event: Any) -> set[str]:
        folder = service.settings.video_folder(bpy.data.filepath)
        self.directory = str(folder if folder.is_dir() else folder.parent)
        service.picker_opened = True
        context.window_manager.fileselect_add(self)
        return {"RUNNING_MODAL"}

    def execute(self, _context: Any) -> set[str]:
        service.picker_opened = False
        service.settings.update(folder=bpy.path.abspath(self.directory))
        redraw_panel()
        return {"FINISHED"}

    def cancel(self, _context: Any) -> None:
        service.picker_opened = False


CLASSES = (
    CAMERA_REMOTE_OT_start,
    CAMERA_REMOTE_OT_stop,
    CAMERA_REMOTE_OT_stop_take,
    CAMERA_REMOTE_OT_free_role,
    CAMERA_REMOTE_OT_use_take,
    CAMERA_REMOTE_OT_rebuild_take,
    CAMERA_REMOTE_OT_pick_folder,
)
