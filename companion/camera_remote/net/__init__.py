"""The WebSocket and HTTP server. Nothing here imports bpy."""
