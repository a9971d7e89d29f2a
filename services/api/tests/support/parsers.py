"""Replacements for `extract_page_recipe`, in a module that a parser process can import."""

import os
import time


def get_process_id(*_):
    return os.getpid()


def block_process(*_):
    time.sleep(60)
