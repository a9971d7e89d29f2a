"""Extraction of a recipe from the bytes of a web page, without network access."""

from .extractor import extract_page_recipe
from .recipe import ExtractedIngredient, ExtractedRecipe

__all__ = ["ExtractedIngredient", "ExtractedRecipe", "extract_page_recipe"]
