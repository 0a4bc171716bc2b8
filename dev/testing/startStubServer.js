import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/**
 * Starts an HTTP server on loopback. `handlers` maps "METHOD /path" to a function that takes
 * `{ body, authorization }` and returns `[status, body]`; a request without a handler is dropped.
 */
export async function startStubServer() {
  const handlers = {};
  const server = createServer(async (request, response) => {
    const handleRequest = handlers[`${request.method} ${request.url}`];
    if (!handleRequest) return request.socket.destroy();
    const [status, body] = await handleRequest({
      body: JSON.parse((await text(request)) || "null"),
      authorization: request.headers.authorization,
    });
    response.writeHead(status, { Connection: "close" });
    return response.end(typeof body === "object" ? JSON.stringify(body) : body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    handlers,
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    close: () => once(server.close(), "close"),
  };
}
