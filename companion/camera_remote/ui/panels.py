import heapq
from typing import Any

import bpy

from ..core.roles import ROLES
from ..core.takes import Take
from ..net.addresses import LOOPBACK
from ..runtime.companion import Companion
from ..runtime.studio import Studio
from .service import service

LISTED_TAKES = 30
ICON_UNIT_PX = 20


class _InSidebar:
    bl_space_type = "VIEW_3D"
    bl_region_type = "UI"
    bl_category = "Camera Remote"


class CAMERA_REMOTE_PT_connection(_InSidebar, bpy.types.Panel):
    bl_label = "Camera Remote"

    def draw(self, context: Any) -> None:
        layout, companion = self.layout, service.companion
        if companion is None:
            layout.operator("camera_remote.start", icon="PLAY")
            layout.label(text="Then scan the code in the app.")
            return
        if running := companion.studio.recorder.running:
            row = layout.row()
            row.alert, row.scale_y = True, 1.5
            row.operator("camera_remote.stop_take", text=f"STOP take {running.take.index}", icon="REC")
        self._draw_pairing(context, companion)
        self._draw_crew(companion)
        layout.operator("camera_remote.stop", icon="CANCEL")

    def _draw_pairing(self, context: Any, companion: Companion) -> None:
        assert service.qr
        pairing = companion.server.pairing
        width = context.region.width / (ICON_UNIT_PX * context.preferences.system.ui_scale)
        self.layout.template_icon(icon_value=service.qr.id, scale=min(max(width - 3, 6), 13))
        column = self.layout.column(align=True)
        for host in pairing.hosts:
            column.label(text=f"Address  {host}:{pairing.port}")
        column.label(text=f"Code  {pairing.code[:4]}-{pairing.code[4:]}")
        if pairing.hosts == [LOOPBACK]:
            column.label(text="This computer only", icon="INFO")

    def _draw_crew(self, companion: Companion) -> None:
        box, roles = self.layout.box(), companion.studio.roles
        for role in ROLES:
            if presence := roles.presence(role):
                row = box.split(factor=0.6)
                is_here = presence == "connected"
                row.label(text=role.title() + ("" if is_here else " (away)"), icon="LINKED" if is_here else "UNLINKED")
                row.operator("camera_remote.free_role").role = role
        if choosing := sum(roles.of(device) is None for device in companion.server.phones):
            box.label(text=f"{choosing} choosing a role", icon="LINKED")
        elif roles.holder(*ROLES) is None:
            box.label(text="No phone connected", icon="UNLINKED")


class CAMERA_REMOTE_PT_videos(_InSidebar, bpy.types.Panel):
    bl_label = "Preview Videos"

    def draw(self, context: Any) -> None:
        layout = self.layout
        layout.enabled = not (service.companion and service.companion.studio.recorder.running)
        folder = service.settings.video_folder(bpy.data.filepath)
        layout.operator("camera_remote.pick_folder", text=str(folder), icon="FILE_FOLDER", translate=False)
        layout.prop(context.window_manager.camera_remote, "preview_size", expand=True)


class CAMERA_REMOTE_PT_takes(_InSidebar, bpy.types.Panel):
    bl_label = "Takes"

    @classmethod
    def poll(cls, _context: Any) -> bool:
        return service.companion is not None

    def draw(self, _context: Any) -> None:
        assert service.companion
        studio = service.companion.studio
        takes = [take for take in studio.library.book.takes.values() if take.phase != "ready"]
        for take in heapq.nlargest(LISTED_TAKES, takes, key=lambda take: take.index):
            self._draw_take(studio, take)
        if not takes:
            self.layout.label(text="Recordings appear here")
        elif len(takes) > LISTED_TAKES:
            self.layout.label(text=f"{len(takes) - LISTED_TAKES} older takes are in the app")

    def _draw_take(self, studio: Studio, take: Take) -> None:
        column = self.layout.column(align=True)  # Side by side, they do not fit the sidebar's default width.
        has_failed = any(each.mac_state == "failed" for each in studio.library.book.recordings_of(take))
        minutes, seconds = divmod(round(take.duration_s), 60)
        column.label(text=f"T{take.index:03d}  {minutes}:{seconds:02d}", icon="ERROR" if has_failed else "FILE_MOVIE")
        if take.phase != "ended":
            column.label(text="Recording" if take.phase == "recording" else "Saving")
        elif take.id not in studio.stage.cameras.keyed:
            column.operator("camera_remote.rebuild_take").take_id = take.id
        else:
            column.operator(
                "camera_remote.use_take", depress=take.id == studio.library.used_take_id()
            ).take_id = take.id


CLASSES = (CAMERA_REMOTE_PT_connection, CAMERA_REMOTE_PT_videos, CAMERA_REMOTE_PT_takes)
