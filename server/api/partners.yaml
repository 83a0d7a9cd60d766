openapi: 3.0.3
info: { title: partners, version: '' }
paths: {}
