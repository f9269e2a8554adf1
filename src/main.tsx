import { setupIonicReact } from "@ionic/react";
import { createRoot } from "react-dom/client";
import "./theme.css";
import { App } from "./App";
import { setUpShell } from "./data/device/shell";
import { followSession } from "./data/sync/schedule";
import { fadeIn, fadeOut, pageFade } from "./pages/parts/motion";

setupIonicReact({
  animated: !matchMedia("(prefers-reduced-motion: reduce)").matches,
  rippleEffect: false,
  navAnimation: pageFade,
  modalEnter: fadeIn,
  modalLeave: fadeOut,
  focusManagerPriority: ["heading", "content"],
});
setUpShell();
followSession();

createRoot(document.getElementById("root")!).render(<App />);
