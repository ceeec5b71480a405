"""What the editor API does alike for every kind of content."""
