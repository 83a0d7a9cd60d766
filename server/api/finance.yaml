openapi: 3.0.3
info: { title: finance, version: '' }
paths: {}
