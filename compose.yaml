# Reads its settings from .env. See docs/server.md.
services:
  server:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://recovery:${POSTGRES_PASSWORD}@postgres/recovery
    # Loopback only: a proxy on this host adds HTTPS.
    ports: ['127.0.0.1:8787:8787']
    depends_on:
      postgres: { condition: service_healthy }
    read_only: true
    cap_drop: [ALL]
    restart: unless-stopped

  postgres:
    image: postgres:15-bookworm
    environment:
      POSTGRES_USER: recovery
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U recovery
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  database:
