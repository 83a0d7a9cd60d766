openapi: 3.0.3
info: { title: engineering, version: '' }
paths: {}
