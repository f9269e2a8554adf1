import { deferred } from "./pages/parts/controls/deferred";

// The screens that stay out of the first load, in the order in which they follow it.
export const near = deferred(() => import("./nearScreens"));
/** Apart, for the size of its Markdown reader. */
export const LessonPage = deferred(() => import("./pages/Lessons/LessonPage"))("LessonPage");
export const far = deferred(() => import("./farScreens"));
