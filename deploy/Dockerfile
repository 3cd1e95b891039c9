# The build context is backend/.
FROM python:3.11-slim-bookworm AS dependencies
RUN pip install --no-cache-dir "poetry>=2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-interaction --compile

FROM python:3.11-slim-bookworm
RUN useradd --uid 10001 --no-create-home kasklaar \
    && install --directory --owner kasklaar /var/lib/kasklaar/media
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY alembic.ini ./
COPY migrations migrations
COPY kasklaar kasklaar
ENV PATH="/app/.venv/bin:$PATH"
USER kasklaar
EXPOSE 8000
HEALTHCHECK --interval=30s --timeout=15s --start-period=20s \
    CMD ["python", "-c", "import urllib.request as r; r.urlopen('http://127.0.0.1:8000/health')"]
# A WebSocket client sends only its token. The keep-alive outlasts Caddy's, so Caddy closes first.
CMD ["uvicorn", "kasklaar.main:app", "--host", "0.0.0.0", "--ws-max-size", "4096", "--timeout-keep-alive", "75", "--timeout-graceful-shutdown", "20", "--no-server-header"]
