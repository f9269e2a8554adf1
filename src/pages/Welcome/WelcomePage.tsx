import { IonContent, IonPage } from "@ionic/react";
import { useEffect } from "react";
import { refreshServerInfo, useIsDeletionPending, useServerInfo, useWelcomeNotices } from "../../data/account/account";
import { APP_NAME, DISCLAIMER } from "../../data/account/text/notices";
import { welcomeDraft } from "../../data/drafts";
import { useEndOfStart } from "../../data/idle";
import { Button } from "../parts/controls/Button";
import { Motif, Notice } from "../parts/controls/States";
import { useSlowAttempt } from "../parts/feedback/feedback";
import { useKept } from "../parts/forms/draft";
import { WithDraft } from "../parts/forms/WithDraft";
import { DiariesLeftBehind } from "./DiariesLeftBehind";
import { CodeForm, EmailForm } from "./SignInForms";
import "./welcome.css";

const NOTICES = {
  expired: "Please sign in again. Your entries are still on this phone, and are sent once you have.",
  deleted: "Your account is deleted. Its data has been erased from this phone and from the server.",
  deletedElsewhere: "This account was deleted on another device, so its data has been removed from this phone too.",
  deletionRefused:
    "An account that was deleted on this phone still exists on the server, because its sign-in had expired. If it is yours, sign in and delete it again.",
};

function SampleButton() {
  const [isOpening, attempt] = useSlowAttempt();
  const open = () => attempt(import("../../data/sample/openSample").then(({ openSample }) => openSample()));

  return (
    <Button kind="secondary" disabled={isOpening} onClick={open}>
      {isOpening ? "Preparing the sample…" : "Look around with a sample patient"}
    </Button>
  );
}

function SignIn() {
  const isTrial = useServerInfo()?.trial ?? false;
  // Fetching the code from the mail app is when a phone is most likely to close this one.
  const [sentTo, setSentTo] = useKept<string | null>("sentTo", null);
  const [refusal, setRefusal] = useKept<string | null>("refusal", null);
  function askForCode(email: string, reason: string | null) {
    setSentTo(email);
    setRefusal(reason);
  }
  if (sentTo) {
    return (
      <CodeForm
        email={sentTo}
        refusal={refusal}
        isTrial={isTrial}
        onResent={setRefusal}
        onBack={() => setSentTo(null)}
      />
    );
  }
  return (
    <div className="stack tight">
      <EmailForm onSent={askForCode} />
      {isTrial && <SampleButton />}
    </div>
  );
}

export function WelcomePage() {
  useEndOfStart();
  const notices = useWelcomeNotices();
  const isDeletionPending = useIsDeletionPending();
  useEffect(() => void refreshServerInfo(), []);

  return (
    <IonPage>
      <IonContent>
        <div className="column welcome">
          <div className="stack tight">
            <Motif />
            <h1 className="headline">{APP_NAME}</h1>
            <p>
              Log your meals and glucose for 14 days. See which foods keep your glucose steady, and take a report to
              your doctor.
            </p>
          </div>
          {notices.map((notice) => (
            <Notice key={notice}>{NOTICES[notice]}</Notice>
          ))}
          {isDeletionPending && (
            <Notice>
              The deleted account is gone from this phone. The server erases it as soon as it can be reached, so keep
              the app until this note has gone.
            </Notice>
          )}
          <WithDraft store={welcomeDraft}>
            <SignIn />
          </WithDraft>
          <DiariesLeftBehind />
          <p className="detail">{DISCLAIMER}</p>
        </div>
      </IonContent>
    </IonPage>
  );
}
