"""The running companion: its tick, its commands and the state that phones mirror."""
