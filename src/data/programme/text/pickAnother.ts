import * as m from "#messages";

export const WHY_PICK_ANOTHER = {
  excluded: m.week_pick_another_excluded,
  unclear: m.week_pick_another_unclear,
  dismissed: m.week_pick_another_dismissed,
};
