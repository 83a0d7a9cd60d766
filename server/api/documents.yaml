openapi: 3.0.3
info: { title: documents, version: '' }
paths: {}
