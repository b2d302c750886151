// Serves the exported browser preview on the port in argv[2]. `expo serve` has no fallback to
// index.html, which a route's URL needs.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dev/preview/dist';
const CONTENT_TYPES = { '.css': 'text/css', '.html': 'text/html', '.js': 'text/javascript' };

function resolveFilePath(requestUrl) {
  const filePath = path.join(EXPORT_DIRECTORY, new URL(requestUrl, 'http://localhost').pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html');
}

createServer((request, response) => {
  const filePath = resolveFilePath(request.url);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
}).listen(Number(process.argv[2]), 'localhost');
