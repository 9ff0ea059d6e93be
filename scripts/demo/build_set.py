"""Builds the demo set, a walker on a path below a windmill. Run as: blender -b -P build_set.py -- FILE.blend"""

import math
import random
import sys
from itertools import pairwise
from pathlib import Path

import bmesh
import bpy
from mathutils import Vector

sys.path.insert(0, str(Path(__file__).parent))

from shapes import Model, linear_colour, placement

FRAMES = 240
MILL = (8.5, 29)
HILLS = [(MILL, 3.2, 11), ((-26, 26), 4.5, 13), ((30, -8), 3.5, 12), ((-22, -26), 3, 12)]
WOOD, DARK_WOOD, CREAM, RED, SKIN = "c9976b", "805a44", "fffaeb", "ff5a45", "ffd2ae"
GRASS = ["a9d477", "a4d073", "aed87b"]
PINES = ["3fa083", "52b38a", "369078"]
SKY = ["fff0d2", "f5eedd", "e4eae8", "d1e4f0", "bfddf6", "afd6fa", "a2d0fc", "97cafd", "8ec5fe"]

chance = random.Random(7)


def height(x, y):
    return sum(top * math.exp(-((math.dist((x, y), centre) / spread) ** 3)) for centre, top, spread in HILLS)


def on_ground(x, y, above=0.0):
    return Vector((x, y, height(x, y) + above))


def path_x(y):
    return -0.6 - 1.6 * math.sin(y / 4.5) + MILL[0] * (max(y, 0) / MILL[1]) ** 2


def around(low, high):
    angle, distance = chance.uniform(0, math.tau), chance.uniform(low, high)
    return distance * math.cos(angle), distance * math.sin(angle)


def build_ground():
    ground = Model("Ground")
    ground.add(bmesh.ops.create_grid, GRASS[0], x_segments=44, y_segments=44, size=1)
    for vertex in ground.shapes.verts:
        # Small faces near the walker, large ones at the horizon.
        vertex.co = on_ground(*(30 * value + 120 * value**5 + chance.uniform(-0.4, 0.4) for value in vertex.co.xy))
    for face in bmesh.ops.triangulate(ground.shapes, faces=ground.shapes.faces)["faces"]:
        ground.paint([face], chance.choice(GRASS))
    ground.place()

    path = Model("Path")
    edges = [
        [path.shapes.verts.new(on_ground(path_x(y) + side, y, 0.02 + max(y, 0) / 200)) for side in (-0.8, 0.8)]
        for y in range(-14, MILL[1])
    ]
    path.paint([path.shapes.faces.new([*near, *reversed(far)]) for near, far in pairwise(edges)], "f7dfae")
    path.place()


def build_distance():
    sky = Model("Sky")
    rings = [(-10, 170), *((6 + 7 * band, 170) for band in range(len(SKY) - 1)), (900, 0)]
    for colour, ((low, wide), (high, narrow)) in zip(SKY, pairwise(rings), strict=True):
        matrix = placement((0, 0, (low + high) / 2))
        faces = sky.add(
            bmesh.ops.create_cone, colour, segments=48, radius1=wide, radius2=narrow, depth=high - low, matrix=matrix
        )
        for face in faces:
            face.smooth = True
    # The dome colours the solid preview. A final render has the world's sky, and needs the sun to get in.
    sky.place().hide_render = True

    mountains = Model("Mountains")
    for step in range(26):
        angle, distance, top = step * math.tau / 26, chance.uniform(105, 135), chance.uniform(11, 25)
        foot = Vector((distance * math.cos(angle), distance * math.sin(angle), -1))
        peak = foot + Vector((0, 0, top))
        mountains.taper(chance.choice(["a5b8e0", "b4c3e6"]), foot, peak, (26, 0), sides=6)
        if top > 18:
            mountains.taper("ffffff", foot.lerp(peak, 0.75), peak + Vector((0, 0, 0.2)), (6.7, 0), sides=6)
    mountains.place()


def build_plants():
    trees = Model("Trees")
    spots = [(-4.6, 5), (-7.2, 3.4), (-6.4, 9.5), (6.4, 5.5), *(around(13, 48) for _ in range(110))]
    for x, y in spots:
        if y > 10 and -2 < x < 13 and y < 33:
            continue
        size, colour = chance.uniform(0.8, 1.3), chance.choice(PINES)
        trees.taper(DARK_WOOD, on_ground(x, y, -0.3), on_ground(x, y, size), (0.16 * size, 0.13 * size), sides=5)
        for tier in range(3):
            low = (0.7 + 0.85 * tier) * size
            trees.taper(
                colour,
                on_ground(x, y, low),
                on_ground(x, y, low + 1.6 * size),
                ((1.2 - 0.27 * tier) * size, 0),
                sides=7,
            )
    trees.place()

    rocks = Model("Rocks")
    for x, y, size in [(1.7, -0.9, 0.36), (2.15, -1.15, 0.2), (-3.3, 1.8, 0.45), (3.2, 7, 0.6), (-1.2, 14, 0.7)]:
        rocks.ball(
            "cfd0d6",
            on_ground(x, y, size / 4),
            (size * 1.3, size, size * 0.8),
            (0, 15, chance.uniform(0, 90)),
            detail=1,
        )
    rocks.place()

    flowers = Model("Flowers")
    for x, y in (around(1, 8) for _ in range(110)):
        if abs(x - path_x(y)) > 0.9:
            head = on_ground(x + 0.02, y, chance.uniform(0.12, 0.26))
            flowers.taper(PINES[1], on_ground(x, y), head, (0.012, 0.006), sides=3)
            flowers.ball(chance.choice([CREAM, "ffd84d", "ff8fa8"]), head, (0.04, 0.04, 0.03), detail=1)
    flowers.place()


def build_fence():
    fence = Model("Fence")
    posts = [(-1.55, -2.7), (-2, -1.3), (-2.6, 0), (-3.5, 1.1), (-4.7, 1.8)]
    for post in posts:
        fence.taper(WOOD, on_ground(*post), on_ground(*post, 1), (0.07, 0.06), sides=6)
    for start, end in pairwise(posts):
        for level in (0.42, 0.8):
            fence.taper(WOOD, on_ground(*start, level), on_ground(*end, level), (0.04, 0.04), sides=4)
    fence.place()


def swing(part, angle_at):
    for frame in range(1, FRAMES + 1):
        part.rotation_euler.y = angle_at((frame - 1) / FRAMES)
        part.keyframe_insert("rotation_euler", index=1, frame=frame)


def build_windmill():
    mill = Model("Windmill")
    mill.taper(CREAM, (0, 0, -0.5), (0, 0, 4.6), (1.7, 1.1))
    mill.taper(RED, (0, 0, 4.6), (0, 0, 6.1), (1.45, 0))
    mill.box(DARK_WOOD, (0, -1.45, 0.7), (0.7, 0.4, 1.5))
    mill.taper(DARK_WOOD, (0, 0, 4.5), (0, -1.85, 4.5), (0.2, 0.2))
    tower = mill.place(on_ground(*MILL), turn_deg=-15)

    sails = Model("Sails")
    for degrees in (20, 110, 200, 290):
        turn = placement((0, 0, 0), turn=(0, degrees, 0))
        sails.box(DARK_WOOD, turn @ Vector((0, 0, 1.7)), (0.12, 0.12, 3.4), (0, degrees, 0))
        sails.box("ffffff", turn @ Vector((0.42, 0, 2.1)), (0.75, 0.04, 2.5), (0, degrees, 0))
    swing(sails.place((0, -1.75, 4.5), parent=tower), lambda progress: math.tau * progress)


def build_walker():
    walker = Model("Walker")
    for side in (-1, 1):
        walker.box(DARK_WOOD, (side * 0.12, -0.04, 0.08), (0.13, 0.27, 0.13))
        walker.taper("3f6fa8", (side * 0.12, 0, 0.12), (side * 0.1, 0, 0.85), (0.06, 0.1))
        walker.ball("222222", (side * 0.055, -0.138, 1.6), (0.016, 0.012, 0.022))
    walker.taper(RED, (0, 0, 0.72), (0, 0, 1.36), (0.27, 0.18), sides=10)
    walker.ball(RED, (0, 0, 1.33), (0.24, 0.17, 0.11))
    walker.taper(CREAM, (0, 0, 1.4), (0, 0, 1.47), (0.13, 0.11))
    walker.box(CREAM, (0.06, -0.19, 1.27), (0.08, 0.03, 0.3), (-12, -6, 0))
    walker.ball(SKIN, (0, 0, 1.58), (0.15, 0.15, 0.16))
    walker.ball(SKIN, (0, -0.15, 1.56), (0.025, 0.03, 0.025), detail=1)
    walker.taper("ffd84d", (0, 0.01, 1.67), (0, 0.015, 1.71), (0.29, 0.15), sides=12)
    walker.taper("ffd84d", (0, 0.015, 1.7), (0, 0.03, 1.83), (0.15, 0.11), sides=12)
    walker.box("3fa083", (0, 0.26, 1.12), (0.36, 0.2, 0.46))
    walker.taper(RED, (-0.2, 0, 1.34), (-0.4, -0.12, 1.02), (0.07, 0.055))
    walker.ball(SKIN, (-0.42, -0.14, 0.99), (0.055,) * 3)
    walker.taper(DARK_WOOD, (-0.48, -0.2, 0), (-0.4, -0.14, 1.35), (0.016, 0.02), sides=5)
    body = walker.place(turn_deg=12)

    arm = Model("Arm")
    arm.taper(RED, (0, 0, 0), (0, -0.04, 0.44), (0.07, 0.055))
    arm.ball(SKIN, (0, -0.045, 0.49), (0.055, 0.04, 0.07))
    swing(arm.place((0.19, 0, 1.33), parent=body), lambda progress: 0.85 + 0.25 * math.sin(8 * math.tau * progress))


def build_camera_and_light(scene):
    bpy.ops.object.camera_add(location=(0, -6, 1.6), rotation=(math.radians(88), 0, 0))
    scene.camera = bpy.context.object
    scene.camera.data.lens = 28
    scene.camera.data.dof.focus_distance = 6

    bpy.ops.object.light_add(type="SUN", location=(0, 0, 12), rotation=(math.radians(55), 0, math.radians(-40)))
    bpy.context.object.data.energy = 2

    scene.world = bpy.data.worlds.new("Sky")
    scene.world.color = linear_colour(SKY[-1])
    scene.view_settings.view_transform = "Standard"


def main():
    bpy.data.batch_remove([*bpy.data.objects, *bpy.data.meshes, *bpy.data.cameras, *bpy.data.lights, *bpy.data.worlds])
    scene = bpy.context.scene
    scene.frame_end = FRAMES

    for build in (build_ground, build_distance, build_plants, build_fence, build_windmill, build_walker):
        build()
    build_camera_and_light(scene)
    scene.frame_set(1)
    bpy.ops.object.select_all(action="DESELECT")
    bpy.ops.wm.save_as_mainfile(filepath=sys.argv[-1])


main()
