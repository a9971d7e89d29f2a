"""Request and response bodies of POST /import."""

from typing import Literal

from pydantic import Field

from pennypot_api.errors import ImportErrorCode
from pennypot_api.schemas import ApiModel


class ImportRequest(ApiModel):
    url: str = Field(description="An http or https address of at most 4,096 characters.")


class ImportedIngredient(ApiModel):
    line: str = Field(description="The ingredient as the page words it.")
    group: str | None = Field(description="The heading above the ingredient.")


class ImportedRecipe(ApiModel):
    title: str
    servings: int | None = Field(description="Null when the yield is missing or unusable.")
    total_minutes: int | None
    language: str | None = Field(description="A BCP 47 tag.")
    image_url: str | None
    dietary_tags: list[
        Literal["vegetarian", "vegan", "gluten-free", "dairy-free", "nut-free", "halal"]
    ]
    ingredients: list[ImportedIngredient]
    steps: list[str] = Field(description="May be empty. A step has no length limit.")


class ImportErrorResponse(ApiModel):
    error: ImportErrorCode
