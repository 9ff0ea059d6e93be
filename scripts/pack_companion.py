"""Packs this Python's copies of the companion's libraries as pure wheels, and on request the add-on's zip."""

import argparse
import base64
import hashlib
import io
import json
import os
import re
import sys
import zipfile
from importlib import metadata
from pathlib import Path

ROOT = Path(__file__).resolve().parent.parent
ADD_ON = ROOT / "companion" / "camera_remote"
MANIFEST = "blender_manifest.toml"
LIBRARIES = ["ifaddr", "segno", "tornado"]
WHEEL = "Wheel-Version: 1.0\nGenerator: camera-remote\nRoot-Is-Purelib: true\nTag: py3-none-any\n"


def zip_bytes(files: dict[str, bytes]) -> bytes:
    """The same files always give the same bytes: entries are sorted and carry no date."""
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        for name, content in sorted(files.items()):
            entry = zipfile.ZipInfo(name)
            entry.external_attr = 0o100644 << 16
            archive.writestr(entry, content, zipfile.ZIP_DEFLATED)
    return buffer.getvalue()


def replace_file(path: Path, content: bytes) -> None:
    """A running Blender may be importing from the file, so it is never seen half written."""
    if path.exists() and path.read_bytes() == content:
        return
    path.parent.mkdir(parents=True, exist_ok=True)
    draft = path.with_suffix(f".{os.getpid()}")
    draft.write_bytes(content)
    draft.replace(path)


def python_sources(package: Path) -> dict[str, bytes]:
    names = (path.relative_to(package.parent) for path in package.rglob("*.py"))
    return {name.as_posix(): (package.parent / name).read_bytes() for name in names if "test" not in name.parts}


def licences(name: str, distribution: metadata.Distribution) -> list[Path]:
    paths = [Path(file.locate()) for file in distribution.files or [] if re.match("LICEN[SC]E|NOTICE", file.name)]

    # Debian moves a package's licence here, and refers to the common ones by their path.
    debian = Path(f"/usr/share/doc/python3-{name}/copyright")
    if not paths and debian.exists():
        common = re.findall(r"/usr/share/common-licenses/[\w.-]*\w", debian.read_text(encoding="utf-8"))
        paths = [debian, *map(Path, common)]

    if not paths:
        sys.exit(f"The installed {name} has no licence file, so it cannot be passed on. Install it with pip in .venv.")
    return paths


def record_line(name: str, content: bytes) -> str:
    digest = base64.urlsafe_b64encode(hashlib.sha256(content).digest()).rstrip(b"=").decode()
    return f"{name},sha256={digest},{len(content)}\n"


def build_wheel(name: str) -> tuple[str, bytes]:
    distribution = metadata.distribution(name)
    stem = f"{name}-{distribution.version}"
    info = f"{stem}.dist-info"

    files = python_sources(Path(distribution.locate_file(name)))
    files |= {f"{info}/licenses/{path.name}": path.read_bytes() for path in licences(name, distribution)}
    files[f"{info}/METADATA"] = f"Metadata-Version: 2.1\nName: {name}\nVersion: {distribution.version}\n".encode()
    files[f"{info}/WHEEL"] = WHEEL.encode()
    record = "".join(record_line(*file) for file in sorted(files.items()))
    files[f"{info}/RECORD"] = f"{record}{info}/RECORD,,\n".encode()
    return f"{stem}-py3-none-any.whl", zip_bytes(files)


def write_wheels(wheels: dict[str, bytes]) -> None:
    folder = ADD_ON / "wheels"
    for name, content in wheels.items():
        replace_file(folder / name, content)
    for path in folder.glob("*.whl"):
        if path.name not in wheels:
            path.unlink()


def write_add_on(wheels: dict[str, bytes], folder: Path) -> Path:
    """One top-level folder suits both installers: an extension's reads the manifest, the classic one `bl_info`."""
    manifest = (ADD_ON / MANIFEST).read_text(encoding="utf-8")
    version = re.search(r'^version = "(.+)"', manifest, re.MULTILINE)[1]
    listed = json.dumps([f"./wheels/{name}" for name in wheels])

    extras = {f"wheels/{name}": content for name, content in wheels.items()}
    extras[MANIFEST] = manifest.replace("wheels = []", f"wheels = {listed}").encode()
    extras["LICENSE"] = (ROOT / "LICENSE").read_bytes()
    files = python_sources(ADD_ON) | {f"{ADD_ON.name}/{name}": content for name, content in extras.items()}

    path = folder / f"{ADD_ON.name}-{version}.zip"
    replace_file(path, zip_bytes(files))
    return path


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--zip-into", type=Path, help="write the add-on's zip into this folder")
    folder = parser.parse_args().zip_into

    wheels = dict(build_wheel(name) for name in LIBRARIES)
    if folder:
        print(write_add_on(wheels, folder))
    else:
        write_wheels(wheels)


if __name__ == "__main__":
    main()
