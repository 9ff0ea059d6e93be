"""Everything that reads or changes the Blender scene."""
