"""Rules, maths and records. Nothing here imports bpy."""
