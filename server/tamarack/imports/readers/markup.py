"""Reads XML documents and HTML descriptions."""

import re
from collections.abc import Iterator
from html.parser import HTMLParser
from io import StringIO
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import iterparse

from tamarack.imports.errors import FileError
from tamarack.imports.text import collapse_whitespace

XmlEvents = Iterator[tuple[str, Element]]

HTML_TAG = re.compile(r"<br\s*/?>|</(p|div|span|li|a|b|i|em|strong)>", re.IGNORECASE)


def parse_xml(text: str) -> XmlEvents:
    """Yield "start" and "end" events, with the namespace removed from each tag."""
    try:
        for event, element in iterparse(StringIO(text), events=("start", "end")):
            if event == "start":
                element.tag = element.tag.rpartition("}")[2]
            yield event, element
    except DefusedXmlException as error:
        raise FileError("This file declares XML entities, which aren’t allowed.") from error
    except ParseError as error:
        raise FileError(f"This isn’t valid XML ({error}).") from error


class DescriptionParser(HTMLParser):
    """Splits an HTML description into plain text and the two-column table that ArcGIS writes."""

    def __init__(self) -> None:
        super().__init__()
        self.text = ""
        self.attributes: dict[str, str] = {}
        self._row_cells: list[str] = []

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag == "tr":
            self._row_cells = []
        elif tag in ("td", "th"):
            self._row_cells.append("")
        elif tag in ("br", "p", "div", "li"):
            self.text += "\n"

    def handle_endtag(self, tag: str) -> None:
        if tag == "tr":
            if len(self._row_cells) == 2:
                self.attributes[self._row_cells[0]] = self._row_cells[1]
            self._row_cells = []

    def handle_data(self, data: str) -> None:
        if self._row_cells:
            self._row_cells[-1] += data
        elif self.cdata_elem is None:
            self.text += data


def read_description(html: str) -> dict[str, str]:
    """Return the cells of a description: "Description", and one for each table row."""
    parser = DescriptionParser()
    parser.feed(html)
    parser.close()
    lines = filter(None, map(collapse_whitespace, parser.text.splitlines()))
    return {"Description": "\n".join(lines)} | parser.attributes
