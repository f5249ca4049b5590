# PostgreSQL, the server, and Caddy for TLS. Copy deploy/example.env to .env, fill it in, and run `docker compose up -d`.
name: taxi-dispatch

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  database:
    <<: *service
    image: postgres:17
    environment:
      POSTGRES_USER: taxi
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=taxi]
      interval: 5s
      start_period: 60s

  server:
    <<: *service
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://taxi@database/taxi
      PGPASSWORD: ${DATABASE_PASSWORD}
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      TRUST_PROXY: 'on'
    volumes:
      - data:/data
      # The push keys: see docs/phone.md.
      - ./keys:/keys:ro
    depends_on:
      database:
        condition: service_healthy
    init: true
    read_only: true
    cap_drop: [ALL]
    stop_grace_period: 30s

  proxy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN}
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - ./deploy/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on: [server]

volumes:
  database:
  data:
  certificates:
