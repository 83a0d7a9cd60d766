openapi: 3.0.3
info: { title: dataexchange, version: '' }
paths: {}
