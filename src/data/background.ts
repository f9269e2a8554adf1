export { awaited, lull } from "./store/lull";
