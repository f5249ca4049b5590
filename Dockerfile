FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN node scripts/build.mjs && npm pack --ignore-scripts --pack-destination /tmp

FROM node:24-bookworm-slim
WORKDIR /opt/taxi-dispatch
# The lockfile picks the libraries that were tested; the package brings the built product.
COPY package.json package-lock.json .npmrc ./
RUN npm ci --omit=dev --workspaces=false --ignore-scripts && npm cache clean --force
RUN --mount=from=build,source=/tmp,target=/packed \
  tar -xzf /packed/taxi-dispatch-*.tgz --strip-components=1 --no-same-owner \
  && ln -s /opt/taxi-dispatch/apps/server/dist/main.js /usr/local/bin/taxi-dispatch \
  && install -d -o node -g node -m 700 /data

USER node
WORKDIR /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["taxi-dispatch"]
CMD ["serve"]
