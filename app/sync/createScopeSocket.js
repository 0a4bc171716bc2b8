import { io } from "socket.io-client";

/** The socket that announces "scope X changed". It carries no data and is opened on demand. */
export function createScopeSocket({ url, getToken, onConnectionChange, onScopeChange, onRefusal }) {
  let socket = null;

  function openSocket() {
    socket = io(url, { transports: ["websocket"], auth: { token: getToken() }, forceNew: true });
    socket.on("connect", () => onConnectionChange(true));
    socket.on("disconnect", () => onConnectionChange(false));
    socket.on("scopeChanged", ({ scopeId }) => onScopeChange(scopeId));
    // Only the server's refusal has `data`. After any other error socket.io reconnects by itself.
    socket.on("connect_error", (error) => error.data && onRefusal());
  }

  function closeSocket() {
    const openedSocket = socket;
    socket = null;
    openedSocket.disconnect();
  }

  function setOpen(isOpen) {
    if (isOpen && !socket) openSocket();
    if (!isOpen && socket) closeSocket();
  }

  return { setOpen };
}
