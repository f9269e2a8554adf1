import * as m from "#messages";
import {
  acceptReminders,
  closeHomeScreenOffer,
  declineReminders,
  IS_APPLE_BROWSER,
  useFirstDayOffer,
} from "../../data/reminders/offer";
import { Button } from "../parts/controls/Button";
import { Cell, Group } from "../parts/controls/Group";
import { useAttempt, useToast } from "../parts/feedback/feedback";

function Reminders() {
  const attempt = useAttempt();
  const toast = useToast();
  const accept = async () =>
    toast((await acceptReminders()) ? m.reminder_offer_accepted() : m.reminder_offer_refused());
  return (
    <>
      <div>
        <p>{m.reminder_offer_question()}</p>
        <p className="detail">{m.reminder_offer_detail()}</p>
      </div>
      <div className="side-by-side">
        <Button kind="secondary" onClick={() => attempt(accept())}>
          {m.reminder_offer_yes()}
        </Button>
        <Button kind="secondary" onClick={() => attempt(declineReminders())}>
          {m.reminder_offer_no()}
        </Button>
      </div>
    </>
  );
}

const HomeScreen = () => (
  <>
    <div>
      <p>{m.home_screen_offer_title()}</p>
      <p className="detail">{IS_APPLE_BROWSER ? m.home_screen_offer_on_ios() : m.home_screen_offer_on_android()}</p>
    </div>
    <Button kind="secondary" onClick={closeHomeScreenOffer}>
      {m.home_screen_offer_close()}
    </Button>
  </>
);

export function FirstDayOffer() {
  const offer = useFirstDayOffer();
  if (!offer) return null;
  return (
    <Group>
      <Cell>{offer === "reminders" ? <Reminders /> : <HomeScreen />}</Cell>
    </Group>
  );
}
