"""Flat-shaded, coloured shapes, joined into named objects."""

import functools
import math

import bmesh
import bpy
from mathutils import Color, Euler, Matrix, Vector

# Solid shading's studio light is dim, so the viewport's colours are raised to daylight.
VIEWPORT_GAIN = 1.7


def linear_colour(hex_colour):
    return Color([channel / 255 for channel in bytes.fromhex(hex_colour)]).from_srgb_to_scene_linear()


@functools.cache
def material(hex_colour):
    colour = linear_colour(hex_colour)
    paint = bpy.data.materials.new(hex_colour)
    paint.diffuse_color = (*(colour * VIEWPORT_GAIN), 1)
    paint.roughness = 1
    paint.use_nodes = True
    paint.node_tree.nodes["Principled BSDF"].inputs["Base Color"].default_value = (*colour, 1)
    return paint


def placement(at, size=(1, 1, 1), turn=(0, 0, 0)):
    return Matrix.LocRotScale(at, Euler([math.radians(angle) for angle in turn]), size)


class Model:
    def __init__(self, name):
        self.mesh = bpy.data.meshes.new(name)
        self.shapes = bmesh.new()

    def paint(self, faces, colour):
        if colour not in self.mesh.materials:
            self.mesh.materials.append(material(colour))
        for face in faces:
            face.material_index = self.mesh.materials.find(colour)

    def add(self, operator, colour, **arguments):
        vertices = operator(self.shapes, **arguments)["verts"]
        faces = list(dict.fromkeys(face for vertex in vertices for face in vertex.link_faces))
        self.paint(faces, colour)
        return faces

    def box(self, colour, at, size, turn=(0, 0, 0)):
        return self.add(bmesh.ops.create_cube, colour, size=1, matrix=placement(at, size, turn))

    def ball(self, colour, at, radii, turn=(0, 0, 0), detail=2):
        return self.add(
            bmesh.ops.create_icosphere, colour, subdivisions=detail, radius=1, matrix=placement(at, radii, turn)
        )

    def taper(self, colour, start, end, radii, sides=8):
        """A cylinder or cone from `start` to `end`, with a radius for each."""
        span = Vector(end) - Vector(start)
        matrix = Matrix.LocRotScale(Vector(start) + span / 2, span.to_track_quat("Z", "Y"), None)
        shape = {"segments": sides, "radius1": radii[0], "radius2": radii[1], "depth": span.length}
        return self.add(bmesh.ops.create_cone, colour, cap_ends=True, matrix=matrix, **shape)

    def place(self, at=(0, 0, 0), turn_deg=0, parent=None):
        self.shapes.to_mesh(self.mesh)
        self.shapes.free()
        placed = bpy.data.objects.new(self.mesh.name, self.mesh)
        placed.location = at
        placed.rotation_euler.z = math.radians(turn_deg)
        placed.parent = parent
        bpy.context.scene.collection.objects.link(placed)
        return placed
