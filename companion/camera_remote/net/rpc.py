"""JSON-RPC 2.0 with named params."""

from __future__ import annotations

import json
from typing import Any, NamedTuple

from ..core import limits
from ..core.errors import Refusal

PARSE_ERROR = -32700
INVALID_REQUEST = -32600
METHOD_NOT_FOUND = -32601
INVALID_PARAMS = -32602
REFUSED = -32000


class Malformed(Refusal):
    def __init__(self, code: int, message: str, request_id: str | int | None = None) -> None:
        super().__init__("invalid", message)
        self.code = code
        self.request_id = request_id


class Request(NamedTuple):
    method: str
    params: dict[str, Any]
    id: str | int | None  # None for a notification


def _is_shallow(value: Any) -> bool:
    level = [value]
    for _ in range(limits.NESTING):
        children = (child for item in level for child in (item.values() if isinstance(item, dict) else item))
        level = [child for child in children if isinstance(child, (dict, list))]
    return not level


def parse(frame: str | bytes) -> Request:
    if not isinstance(frame, str):
        raise Malformed(INVALID_REQUEST, "Only text frames are understood")
    try:
        message = json.loads(frame)
    except (ValueError, RecursionError):
        raise Malformed(PARSE_ERROR, "The message is not JSON") from None
    if not isinstance(message, dict):
        raise Malformed(INVALID_REQUEST, "A message is one JSON object")

    request_id, method, params = message.get("id"), message.get("method"), message.get("params")
    if request_id is not None and type(request_id) not in (str, int):
        raise Malformed(INVALID_REQUEST, "id must be text or a whole number")
    if message.get("jsonrpc") != "2.0" or not isinstance(method, str):
        raise Malformed(INVALID_REQUEST, 'A message needs "jsonrpc": "2.0" and a method', request_id)
    if not _is_shallow(message):
        raise Malformed(INVALID_REQUEST, f"A message nests at most {limits.NESTING} deep", request_id)
    if params is not None and not isinstance(params, dict):
        raise Malformed(INVALID_PARAMS, "params must be an object", request_id)
    return Request(method[:64], params or {}, request_id)


def _encode(**fields: Any) -> str:
    return json.dumps({"jsonrpc": "2.0", **fields}, separators=(",", ":"), allow_nan=False)


def notification(method: str, params: dict[str, Any]) -> str:
    return _encode(method=method, params=params)


def result(request: Request, value: dict[str, Any]) -> str:
    return _encode(id=request.id, result=value)


def error(request_id: str | int | None, refusal: Refusal) -> str:
    code = getattr(refusal, "code", INVALID_PARAMS if refusal.reason == "invalid" else REFUSED)
    return _encode(id=request_id, error={"code": code, "message": str(refusal), "data": refusal.data()})


def refusal_of(request: Request, refusal: Refusal) -> str:
    if request.id is not None:
        return error(request.id, refusal)
    return notification("error", {"method": request.method, **refusal.data(), "message": str(refusal)})
