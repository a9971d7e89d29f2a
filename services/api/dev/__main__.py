"""Starts the development server: python -m dev"""

import sys

import uvicorn
from pydantic import ValidationError

from dev.app import create_dev_app
from dev.databases import prepare_database
from dev.sample_site import PAGES_PATH, SAMPLE_PAGES
from dev.settings import DevSettings
from pennypot_api.config import describe_settings_error
from pennypot_api.database import DATABASE_ERRORS

DATABASE_HELP = """\
PostgreSQL is not usable ({error}).
Imports work without it; AI recipes answer 503. To fix it, do one of these and restart:
  - Start PostgreSQL: `brew services start postgresql` or `sudo service postgresql start`.
  - Give your user a role: `sudo -u postgres createuser --createdb "$USER"`.
  - Use another server: DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/pennypot_dev
"""


def run_dev_server() -> None:
    try:
        settings = DevSettings()
    except ValidationError as error:
        sys.exit(describe_settings_error(error))
    try:
        prepare_database(settings.database_url)
    except DATABASE_ERRORS as error:
        print(DATABASE_HELP.format(error=f"{type(error).__name__}: {error}"))

    print("Sample pages to import:")
    for name in (*SAMPLE_PAGES, "blocked", "slow"):
        print(f"  http://127.0.0.1:{settings.api_port}{PAGES_PATH}/{name}", flush=True)

    uvicorn.run(
        create_dev_app(settings),
        host=str(settings.api_host),
        port=settings.api_port,
        proxy_headers=False,
        timeout_graceful_shutdown=1,
    )


if __name__ == "__main__":
    run_dev_server()
