import * as m from "#messages";

/** The signs complete their title's sentence, so each group is one message with a line for each. */
export const emergencySigns = () =>
  [m.emergency_now_title_and_list(), m.emergency_today_title_and_list(), m.emergency_soon_title_and_list()].map(
    (text) => {
      const [title, ...signs] = text.split("\n");
      return { title, signs };
    },
  );
