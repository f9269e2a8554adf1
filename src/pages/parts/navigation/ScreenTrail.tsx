import { useEffect } from "react";
import { useLocation } from "react-router-dom";
import { noteScreen } from "../../../data/account/crashReports";

/** Lets a crash report say which screens led to it. */
export function ScreenTrail() {
  const { pathname } = useLocation();
  useEffect(() => noteScreen(pathname), [pathname]);
  return null;
}
