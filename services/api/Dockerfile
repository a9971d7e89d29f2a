FROM python:3.11-slim

ENV PYTHONUNBUFFERED=1 PYTHONPATH=/app/src WEB_CONCURRENCY=2
WORKDIR /app

COPY requirements.lock ./
RUN pip install --no-cache-dir --requirement requirements.lock

COPY alembic.ini ./
COPY migrations migrations
COPY src src

USER nobody
EXPOSE 8000
HEALTHCHECK CMD ["python", "-c", "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"]

# The application reads X-Forwarded-For itself, from TRUSTED_PROXIES only.
CMD ["uvicorn", "--factory", "pennypot_api.main:create_production_app", "--host", "0.0.0.0", "--no-proxy-headers", "--timeout-graceful-shutdown", "30"]
