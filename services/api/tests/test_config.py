import pytest
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from pennypot_api.config import Settings
from pennypot_api.main import create_production_app

pytestmark = pytest.mark.usefixtures("clean_environment")


def test_database_url_is_required(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    with pytest.raises(ValidationError, match="database_url"):
        Settings()


def test_validation_error_does_not_print_the_database_password():
    with pytest.raises(ValidationError) as exception_info:
        Settings(database_url="mysql://user:secret@host/name")
    assert "secret" not in str(exception_info.value)


@pytest.mark.parametrize(
    "database_url",
    [
        "postgresql:///pennypot",
        "postgres://user:p%40ss%23@db.test:6432/pennypot?sslmode=require",
        "postgresql://user@/pennypot?host=/run/postgresql",
        "postgresql://user:secret@[::1]:5432,db.test:5433/pennypot",
    ],
)
def test_libpq_url_is_accepted(database_url):
    assert Settings(database_url=database_url).database_url == database_url


@pytest.mark.parametrize(
    "database_url",
    [
        "postgresql://user:secret@db.test:PORT/pennypot",
        *(f"postgresql://user:sec{character}ret@db.test/pennypot" for character in "#/?@["),
    ],
)
def test_database_url_that_the_driver_would_misread_is_rejected(database_url):
    with pytest.raises(ValidationError, match="percent-encoded"):
        Settings(database_url=database_url)


def test_production_entry_names_the_invalid_variable(monkeypatch, capsys):
    monkeypatch.delenv("DATABASE_URL")
    with pytest.raises(SystemExit):
        create_production_app()
    assert "DATABASE_URL: Field required" in capsys.readouterr().err


def test_production_entry_exits_with_the_status_that_stops_the_supervisor(monkeypatch):
    monkeypatch.setenv("AI_BASE_URL", "https://model.test/v1")
    with pytest.raises(SystemExit) as exception_info:
        create_production_app()
    assert exception_info.value.code == STARTUP_FAILURE


def test_ai_has_no_default_endpoint():
    assert Settings().ai_base_url is None


def test_empty_variable_means_unset(monkeypatch):
    monkeypatch.setenv("AI_BASE_URL", "")
    assert Settings().ai_base_url is None


def test_ai_base_url_requires_ai_model():
    with pytest.raises(ValidationError, match="AI_MODEL is required"):
        Settings(ai_base_url="https://model.test/v1")


def test_apple_app_id_requires_the_root_certificate():
    with pytest.raises(ValidationError, match="must be set together"):
        Settings(apple_app_id=1)


def test_trusted_proxies_is_a_comma_separated_list(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "10.0.0.0/8, 192.0.2.1")
    assert list(map(str, Settings().trusted_proxies)) == ["10.0.0.0/8", "192.0.2.1/32"]


def test_default_deadlines_are_below_the_app_timeouts():
    settings = Settings()
    assert (settings.import_timeout_seconds, settings.ai_timeout_seconds) == (9, 28)
