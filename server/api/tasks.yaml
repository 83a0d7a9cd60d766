openapi: 3.0.3
info: { title: tasks, version: '' }
paths: {}
