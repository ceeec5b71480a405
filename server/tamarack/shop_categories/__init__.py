"""Shop categories: links into the operator's online store."""
