from __future__ import annotations

from functools import cached_property
from pathlib import Path

import bpy

from ..core.settings import Settings
from ..net.server import DEFAULT_PORT
from ..preview.viewport import mend_views
from ..runtime.companion import Companion
from ..scene import context, overrides
from ..scene.events import Handlers
from .qr import QrIcon


class Service:
    """The add-on's one piece of global state: Blender makes panels and operators itself, so they come here."""

    def __init__(self) -> None:
        self.companion: Companion | None = None
        self.qr: QrIcon | None = None
        self.picker_opened = False
        # An undo step or the file of the last session can hold a camera overridden. That is mended, started or not.
        self._handlers = Handlers(load_post=self._after_load, undo_post=self._after_undo, redo_post=self._after_undo)

    @cached_property
    def settings(self) -> Settings:
        return Settings(Path(bpy.utils.user_resource("DATAFILES", path="camera_remote")))

    def enable(self) -> None:
        overrides.register()
        self._handlers.add()

    def disable(self) -> None:
        self._handlers.remove()
        self.stop()
        overrides.unregister()

    def start(self, port: int = DEFAULT_PORT, *, lan: bool = True) -> None:
        self.stop()
        self.companion = Companion(self.settings, port, lan=lan, pick_folder=self._pick_folder, redraw=redraw_panel)
        self.qr = QrIcon(self.companion.server.pairing.text)
        redraw_panel()

    def stop(self) -> None:
        companion, self.companion = self.companion, None
        if companion:
            companion.close()
        if self.qr:
            self.qr.remove()
            self.qr = None

    def _pick_folder(self) -> None:
        if not self.picker_opened:
            with context.in_window():
                bpy.ops.camera_remote.pick_folder("INVOKE_DEFAULT")

    def _after_undo(self) -> None:
        if self.companion is None:
            overrides.restore_all()

    def _after_load(self) -> None:
        self.picker_opened = False
        overrides.restore_all()
        mend_views()


def redraw_panel() -> None:
    for window in bpy.context.window_manager.windows:
        for area in window.screen.areas:
            for region in area.regions:
                if (area.type, region.type) == ("VIEW_3D", "UI"):
                    region.tag_redraw()


service = Service()
