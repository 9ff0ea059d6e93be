"""Pictures of the scene: for the viewfinder and for the videos."""
