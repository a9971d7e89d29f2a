"""Client for an OpenAI-compatible chat completions endpoint."""

import httpx
from pydantic import BaseModel, Field, SecretStr, ValidationError

from pennypot_api.errors import ApiError, GenerationErrorCode
from pennypot_api.recipe_generation.prompt import RECIPE_JSON_SCHEMA
from pennypot_api.recipe_generation.schemas import GeneratedRecipe

# With the prompt, this fits the 4,096-token context that some servers default to.
MAX_OUTPUT_TOKENS = 2500
# The generation deadline bounds the wait for the answer.
CONNECT_TIMEOUT = httpx.Timeout(None, connect=5)
# For example, a prompt that exceeds the model's context.
REJECTED_REQUEST_STATUSES = (400, 413, 422)


class InvalidOutputError(Exception):
    """The model answered without a usable recipe. The message quotes none of its output."""


class ModelOutageError(ApiError):
    """The endpoint failed for a reason that the request's content cannot cause."""

    def __init__(self, reason: str) -> None:
        super().__init__(GenerationErrorCode.UNAVAILABLE, reason)


class _Message(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _ChatCompletion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ModelClient:
    def __init__(
        self, http_client: httpx.AsyncClient, base_url: str, model: str, api_key: SecretStr | None
    ) -> None:
        self._http_client = http_client
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}

    async def request_recipe(self, messages: list[dict[str, str]]) -> GeneratedRecipe:
        choice = await self._request_completion(messages)
        if choice.finish_reason != "stop" or choice.message.content is None:
            raise InvalidOutputError("it was refused or exceeded the length limit")
        try:
            return GeneratedRecipe.model_validate_json(choice.message.content)
        except ValidationError as error:
            raise InvalidOutputError("it was not JSON that matches the schema") from error

    async def _request_completion(self, messages: list[dict[str, str]]) -> _Choice:
        body = {
            "model": self._model,
            "messages": messages,
            "max_tokens": MAX_OUTPUT_TOKENS,
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "recipe", "strict": True, "schema": RECIPE_JSON_SCHEMA},
            },
        }
        try:
            response = await self._http_client.post(
                self._url, json=body, headers=self._headers, timeout=CONNECT_TIMEOUT
            )
            reason = f"model status {response.status_code}"
            if response.status_code in REJECTED_REQUEST_STATUSES:
                raise ApiError(GenerationErrorCode.UNAVAILABLE, reason)
            if not response.is_success:
                raise ModelOutageError(reason)
            return _ChatCompletion.model_validate_json(response.content).choices[0]
        except (httpx.HTTPError, ValidationError) as error:
            raise ModelOutageError(f"model {type(error).__name__}") from error
