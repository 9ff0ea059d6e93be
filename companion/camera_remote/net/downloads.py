from __future__ import annotations

import asyncio
from collections.abc import Generator
from pathlib import Path
from typing import TYPE_CHECKING, Any

from tornado.web import HTTPError, StaticFileHandler

from ..core import clocks
from ..core.errors import Refusal

if TYPE_CHECKING:
    from .server import Server

CHUNK_BYTES = 256 * 1024  # A pose may wait behind a few of these.


class Download(StaticFileHandler):
    """Tornado's file handler, for its Range support, kept from ever holding up Blender's thread."""

    def initialize(self, server: Server) -> None:  # type: ignore[override]
        super().initialize(path="")
        self._server = server

    def set_default_headers(self) -> None:
        # The simulator downloads from a browser. No cookie is involved, so other pages gain nothing.
        self.set_header("Access-Control-Allow-Origin", "*")
        self.set_header("Access-Control-Allow-Headers", "Authorization, Range")
        self.set_header("Cache-Control", "no-store")

    def options(self, _recording_id: str) -> None:
        self.set_status(204)

    def prepare(self) -> None:
        if self.request.method == "OPTIONS":
            return
        scheme, _, code = self.request.headers.get("Authorization", "").partition(" ")
        try:
            self._server.check_code(code if scheme.lower() == "bearer" else "", self.request.remote_ip or "")
        except Refusal as refusal:
            raise HTTPError(401 if refusal.reason == "badToken" else 429) from None

    def validate_absolute_path(self, root: str, absolute_path: str) -> str:
        path = self._server.host.video_path(self.path_args[0])
        if path is None or not path.is_file():
            raise HTTPError(404)
        return str(path)

    @classmethod
    def get_absolute_path(cls, root: str, path: str) -> str:
        return ""  # The URL holds an id, never a path.

    def compute_etag(self) -> None:
        return None  # Tornado would hash the whole file.

    @classmethod
    def get_content(
        cls, abspath: str, start: int | None = None, end: int | None = None
    ) -> Generator[bytes, None, None]:
        with Path(abspath).open("rb") as file:
            file.seek(start or 0)
            while chunk := file.read(CHUNK_BYTES if end is None else min(CHUNK_BYTES, end - file.tell())):
                yield chunk

    def flush(self, include_footers: bool = False) -> asyncio.Future[None]:
        """Gives the loop a turn after each chunk, which a fast reader would otherwise never let it have."""
        self._server.downloaded_at = clocks.now()
        written = super().flush(include_footers)
        return written if include_footers else asyncio.ensure_future(asyncio.wait_for(written, None))

    def log_exception(self, kind: Any, error: Any, trace: Any) -> None:
        pass  # The status tells the phone; Tornado's report would quote the request.
