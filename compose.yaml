name: migraine-nutrition-therapy

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one limits the log's size.
  logging: { driver: local }

services:
  app:
    <<: *service
    build: .
    env_file: .env
    environment:
      SMTP_URL: ${SMTP_URL:?Name your mail server in .env}
      SUPPORT_EMAIL: ${SUPPORT_EMAIL:?Give patients an e-mail address in .env}
      OPERATOR_NAME: ${OPERATOR_NAME:?Give your legal name in .env}
      OPERATOR_ADDRESS: ${OPERATOR_ADDRESS:?Give your street address in .env}
      DATABASE_URL: postgres://app@localhost/diary?host=/var/run/postgresql
      SERVER_URL: http://app:3000
      TRUST_PROXY: loopback,uniquelocal
    volumes:
      - database-socket:/var/run/postgresql
    depends_on:
      db: { condition: service_healthy }
    read_only: true
    cap_drop: [ALL]
    security_opt: ["no-new-privileges:true"]

  db:
    <<: *service
    image: postgres:17-alpine
    # An error's details can quote a diary.
    command: postgres -c log_error_verbosity=terse
    # Only the app reaches it, through the socket, so there is no password to keep.
    network_mode: none
    environment:
      POSTGRES_HOST_AUTH_METHOD: trust
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --no-locale
      POSTGRES_USER: app
      POSTGRES_DB: diary
      PGUSER: app
      PGDATABASE: diary
    volumes:
      - database:/var/lib/postgresql/data
      - database-socket:/var/run/postgresql
    healthcheck:
      # By TCP, since the socket also answers while the database is still being created.
      test: [CMD, pg_isready, --host=127.0.0.1]
      interval: 5s
      start_period: 2m

  proxy:
    <<: *service
    image: caddy:2-alpine
    environment:
      DOMAIN: ${DOMAIN:?Name this server's domain in .env}
    ports: ["80:80", "443:443", "443:443/udp"]
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  database:
  database-socket:
  certificates:
