const { once } = require('node:events');
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves a web export on a free local port until the process ends, and gives its address. */
exports.serveExport = async (folder) => {
  const server = createServer(sirv(folder, { maxAge: 3600 })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  server.unref();
  return `http://127.0.0.1:${server.address().port}`;
};
