openapi: 3.0.3
info: { title: audit, version: '' }
paths: {}
