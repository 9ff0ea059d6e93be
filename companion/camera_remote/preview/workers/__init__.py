"""Scripts that run in a child Blender. The add-on never imports them."""
