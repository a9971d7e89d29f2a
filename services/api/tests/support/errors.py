from contextlib import contextmanager

import pytest

from pennypot_api.errors import ApiError


@contextmanager
def expect_api_error(code):
    with pytest.raises(ApiError) as exception_info:
        yield exception_info
    assert exception_info.value.code == code
