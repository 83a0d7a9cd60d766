openapi: 3.0.3
info: { title: sales, version: '' }
paths: {}
