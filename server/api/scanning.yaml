openapi: 3.0.3
info: { title: scanning, version: '' }
paths: {}
