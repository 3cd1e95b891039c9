name: kasklaar

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ../backend
    dockerfile: ../deploy/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgresql://kasklaar:${POSTGRES_PASSWORD:?}@database:5432/kasklaar
    MEDIA_STORAGE_URL: ${MEDIA_STORAGE_URL:-file:///var/lib/kasklaar/media}
    FORWARDED_ALLOW_IPS: 172.30.80.0/24

services:
  caddy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?}
      API_UPSTREAMS: ${API_UPSTREAMS:-api:8000}
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [proxy]

  api:
    <<: *server
    stop_grace_period: 30s
    volumes:
      - media:/var/lib/kasklaar/media
    networks: [proxy, database]
    depends_on:
      migrate:
        condition: service_completed_successfully

  migrate:
    <<: *server
    restart: 'no'
    command: [alembic, upgrade, head]
    healthcheck:
      disable: true
    networks: [database]
    depends_on:
      database:
        condition: service_healthy

  database:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: kasklaar
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    # The default verbosity quotes rows, with their e-mail addresses, in error records.
    command: [postgres, -c, log_error_verbosity=terse]
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql/data
    networks: [database]
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, kasklaar]
      interval: 5s
      retries: 12

networks:
  proxy:
    ipam:
      config:
        - subnet: 172.30.80.0/24
  database:
    internal: true

volumes:
  certificates:
  database:
  media:
