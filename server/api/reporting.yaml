openapi: 3.0.3
info: { title: reporting, version: '' }
paths: {}
