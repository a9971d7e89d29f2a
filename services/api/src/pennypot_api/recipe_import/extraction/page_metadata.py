"""Fields that a page states outside its recipe: title, language and image."""

import re
from collections.abc import Iterable
from itertools import chain, islice
from urllib.parse import urljoin, urlsplit

from .document import Document, Element
from .lines import read_text
from .text import clean_markup, get_words

MAX_HEADING_COUNT = 10
MAX_URL_LENGTH = 2_048

LANGUAGE_PATTERN = re.compile(r"([a-zA-Z]{2,3})((?:[-_][a-zA-Z0-9]{2,8}){0,3})")
LANG_ATTRIBUTE_PATTERN = re.compile(r"""<(?i:html)\b[^<>]*?\s(?i:lang)=["']?([\w-]+)""")
HOST_PATTERN = re.compile(r"https?://(?:www\.)?([\w.]+)")
TITLE_SEPARATOR_PATTERN = re.compile(r" [|–—•·»-] ")


def read_meta_content(root: Element, name: str) -> str:
    """Return the content of the first meta element with the lowercase `name`, or ""."""
    for meta in root.iter("meta"):
        if (meta.get("property") or meta.get("name") or meta.get("http-equiv", "")).lower() == name:
            return clean_markup(meta.get("content", ""))
    return ""


def read_page_title(root: Element) -> str:
    """Return the heading that the document title repeats, or else that title without its site."""
    title = read_meta_content(root, "og:title") or clean_markup(root.findtext("head/title") or "")
    site_name = read_meta_content(root, "og:site_name")
    segments = [part for part in TITLE_SEPARATOR_PATTERN.split(title) if part != site_name]
    title = max(segments[:2], key=len, default="")
    title_words = get_words(title)
    headings = [
        text
        for heading in islice(root.iter("h1"), MAX_HEADING_COUNT)
        if (text := read_text(heading)) and text != site_name
    ]
    best = max(headings, key=lambda heading: len(get_words(heading) & title_words), default="")
    is_site_heading = len(segments) > 1 and best == segments[-1]
    if best and not is_site_heading:
        return best
    subheadings = map(read_text, islice(root.iter("h2"), MAX_HEADING_COUNT))
    return next(filter(None, chain(segments[:1], subheadings)), "")


def remove_site_name(title: str, page_url: str) -> str:
    """Return `title` without a last segment that repeats the host of `page_url`."""
    name, _, suffix = title.rpartition(" | ")
    site_name = "".join(filter(str.isalnum, suffix.lower()))
    host = HOST_PATTERN.match(page_url.lower().replace("-", ""))
    labels = host[1].split(".") if host else []
    return name if name and site_name in (*labels, "".join(labels), "recipes") else title


def read_page_language(document: Document) -> str | None:
    """Return the language that the html element declares, or else a meta element."""
    attribute = LANG_ATTRIBUTE_PATTERN.search(document.html)
    return parse_language([attribute[1]] if attribute else []) or parse_language(
        read_meta_content(document.root, name) for name in ("content-language", "og:locale")
    )


def parse_language(candidates: Iterable[str]) -> str | None:
    """Return the first of `candidates` that has the form of a BCP 47 language tag."""
    for candidate in candidates:
        if match := LANGUAGE_PATTERN.fullmatch(candidate):
            return match[1].lower() + match[2].replace("_", "-")
    return None


def resolve_image_url(candidates: Iterable[str], page_url: str) -> str | None:
    """Return the first of `candidates` that resolves against `page_url` to an http(s) URL."""
    for candidate in filter(None, candidates):
        try:
            url = urljoin(page_url, candidate).replace(" ", "%20")
            parts = urlsplit(url)
        except ValueError:
            continue
        is_web_url = parts.scheme in ("http", "https") and parts.hostname
        if is_web_url and url.isprintable() and len(url) <= MAX_URL_LENGTH:
            return url
    return None
