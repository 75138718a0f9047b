"""Word lists for the languages other than English."""
