"""Each planner turns the rows of a file into changes to one kind of record."""
