import { createServer } from 'node:http';

import serveFiles from 'serve-handler';

import { previewPort } from './environment';

const options = { public: 'build/preview', rewrites: [{ source: '**', destination: '/index.html' }] };

createServer((request, response) => void serveFiles(request, response, options)).listen(previewPort, '127.0.0.1');
