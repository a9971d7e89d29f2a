"""Request and response bodies of POST /ai/recipe."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints, field_validator

from pennypot_api.errors import GenerationErrorCode
from pennypot_api.schemas import ApiModel

ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
GeneratedStep = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)
]


class GenerationRequest(ApiModel):
    craving: ShortText
    ingredients: list[ShortText] = Field(max_length=50, description="What the cook has on hand.")
    dietary_tags: list[ShortText] = Field(
        max_length=20,
        description=(
            "Any of vegetarian, vegan, gluten-free, dairy-free, nut-free and halal, and free text."
        ),
    )
    skill: Literal["beginner", "intermediate", "advanced"]
    currency: str = Field(
        default="USD", pattern=r"^[A-Z]{3}$", description="The ISO 4217 code for costEstimate."
    )

    @field_validator("ingredients", "dietary_tags", mode="before")
    @classmethod
    def remove_blank_entries(cls, entries: object) -> object:
        if not isinstance(entries, list):
            return entries
        return [entry for entry in entries if not isinstance(entry, str) or entry.strip()]


# The schema of this class is also sent to the model. It stays flat because some model servers
# do not resolve $ref.
class GeneratedRecipe(ApiModel):
    title: ShortText
    servings: int = Field(ge=1, le=100)
    total_minutes: Annotated[int, Field(ge=1, le=20_000)] | None = None
    ingredients: list[ShortText] = Field(
        min_length=1,
        max_length=40,
        description="One ingredient a line: quantity, unit, name, then any preparation.",
    )
    steps: list[GeneratedStep] = Field(min_length=1, max_length=30)
    cost_estimate: float = Field(
        ge=0,
        le=100_000_000,
        description="The cost of all servings, in major units of the requested currency.",
    )


class GenerationErrorResponse(ApiModel):
    error: GenerationErrorCode
