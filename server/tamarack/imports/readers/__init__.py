"""Each reader turns one file format into `Layer`s of rows."""
