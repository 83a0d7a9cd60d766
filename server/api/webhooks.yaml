openapi: 3.0.3
info: { title: webhooks, version: '' }
paths: {}
