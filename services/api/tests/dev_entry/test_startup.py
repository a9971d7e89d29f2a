import socket
from unittest.mock import Mock

import pytest

from dev.__main__ import run_dev_server

pytestmark = pytest.mark.usefixtures("clean_environment")


@pytest.fixture
def run_uvicorn(monkeypatch):
    run = Mock()
    monkeypatch.setattr("uvicorn.run", run)
    return run


def test_server_listens_on_loopback_by_default(run_uvicorn):
    run_dev_server()
    assert run_uvicorn.call_args.kwargs["host"] == "127.0.0.1"


@pytest.mark.usefixtures("run_uvicorn")
def test_sample_page_addresses_follow_api_port(monkeypatch, capsys):
    monkeypatch.setenv("API_PORT", "8123")
    run_dev_server()
    assert "http://127.0.0.1:8123/dev/pages/lemon-chicken-orzo" in capsys.readouterr().out


def test_unreachable_database_prints_help_and_still_serves(run_uvicorn, monkeypatch, capsys):
    with socket.socket() as reserved_socket:
        # Bound but not listening, so that connections are refused.
        reserved_socket.bind(("127.0.0.1", 0))
        port = reserved_socket.getsockname()[1]
        monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{port}/pennypot")
        run_dev_server()
    assert "Start PostgreSQL" in capsys.readouterr().out
    run_uvicorn.assert_called_once()


def test_malformed_database_url_exits_with_the_variable_name(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://127.0.0.1:PORT/pennypot")
    with pytest.raises(SystemExit, match="DATABASE_URL: expected postgresql://"):
        run_dev_server()
