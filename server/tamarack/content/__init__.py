"""The revision log, the content writer and the public sync API."""
