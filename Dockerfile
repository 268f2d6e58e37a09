FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --silent && npm install --global --prefix /opt/app ./recovery-tracker-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/app /opt/app
ENV NODE_ENV=production BIND_ADDRESS=0.0.0.0 PORT=8787
USER node
EXPOSE 8787
HEALTHCHECK --start-period=20s \
  CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
CMD ["/opt/app/bin/recovery-tracker", "serve"]
