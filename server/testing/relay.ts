import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

/** Stands between a client and a local server. Frozen, it takes connections and passes nothing on, as a stopped process does. */
export async function startRelay(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isFrozen = false;

  function pass(from: Socket, to: Socket) {
    sockets.add(from);
    from.on("data", (bytes) => to.write(bytes)).on("error", () => undefined);
    from.on("close", () => to.destroy());
    if (isFrozen) from.pause();
  }

  const relay = createServer((client) => {
    const target = connect(Number(port), hostname);
    pass(client, target);
    pass(target, client);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  return {
    url: Object.assign(new URL(targetUrl), { port: relay.address().port }).href,
    freeze() {
      isFrozen = true;
      sockets.forEach((socket) => socket.pause());
    },
    thaw() {
      isFrozen = false;
      sockets.forEach((socket) => socket.resume());
    },
    close() {
      sockets.forEach((socket) => socket.destroy());
      relay.close();
    },
  };
}
