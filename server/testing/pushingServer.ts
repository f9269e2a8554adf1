// The real server as a process, with the stand-in that its argument names as the only push service.
import { readSettings } from "../config/settings";
import { startServer } from "../start";

const { url } = await startServer(readSettings(process.env), import.meta.dirname, {
  has: ({ origin }) => origin === process.argv[2],
});
console.log(`running at ${url}`);
