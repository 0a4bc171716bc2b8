/** `upload` and `download` of the FileSystem service, over fetch and the given byte accessors. */
export function createFileTransfers({ readBytes, writeBytes }) {
  return {
    async upload({ uri, url, headers, signal, onProgress }) {
      const body = await readBytes(uri);
      const response = await fetch(url, { method: "PUT", headers, body, signal });
      onProgress?.({ bytesSent: body.length, totalBytes: body.length });
      return { status: response.status, body: await response.text() };
    },

    async download({ url, uri, headers }) {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        const error = new Error(`Download of ${url} failed with status ${response.status}`);
        throw Object.assign(error, { status: response.status });
      }
      await writeBytes(uri, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
