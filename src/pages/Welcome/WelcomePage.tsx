import * as m from "#messages";
import { IonContent, IonPage } from "@ionic/react";
import { useEffect } from "react";
import { refreshServerInfo, useIsDeletionPending, useWelcomeNotices } from "../../data/account/account";
import { welcomeDraft } from "../../data/drafts";
import { useEndOfStart } from "../../data/idle";
import type { ErrorReply } from "../../data/schema/errors";
import { LanguageButton } from "../parts/account/LanguageButton";
import { LegalLinks } from "../parts/account/LegalLinks";
import { Button } from "../parts/controls/Button";
import { Motif, Notice } from "../parts/controls/States";
import { useSlowAttempt } from "../parts/feedback/feedback";
import { useKept } from "../parts/forms/draft";
import { WithDraft } from "../parts/forms/WithDraft";
import { DiariesLeftBehind } from "./DiariesLeftBehind";
import { CodeForm, EmailForm } from "./SignInForms";
import "./welcome.css";

const NOTICES = {
  expired: m.welcome_notice_expired,
  deleted: m.welcome_notice_deleted,
  deletedElsewhere: m.welcome_notice_deleted_elsewhere,
  deletionRefused: m.welcome_notice_deletion_refused,
};

function SampleButton() {
  const [isOpening, attempt] = useSlowAttempt();
  const open = () => attempt(import("../../data/sample/openSample").then(({ openSample }) => openSample()));

  return (
    <Button kind="secondary" disabled={isOpening} onClick={open}>
      {isOpening ? m.welcome_preparing_sample() : m.welcome_open_sample()}
    </Button>
  );
}

function SignIn() {
  useEndOfStart();
  // Fetching the code from the mail app is when a phone is most likely to close this one.
  const [sentTo, setSentTo] = useKept<string | null>("sentTo", null);
  // A draft of 0.2.0 holds the sentence alone.
  const [refusal, setRefusal] = useKept<ErrorReply | string | null>("refusal", null);
  function askForCode(email: string, reason: ErrorReply | null) {
    setSentTo(email);
    setRefusal(reason);
  }
  if (sentTo) {
    return (
      <CodeForm
        email={sentTo}
        refusal={typeof refusal === "string" ? { code: "", message: refusal } : refusal}
        onResent={setRefusal}
        onBack={() => setSentTo(null)}
      />
    );
  }
  return (
    <div className="stack tight">
      <EmailForm onSent={askForCode} />
      <SampleButton />
    </div>
  );
}

export function WelcomePage() {
  const notices = useWelcomeNotices();
  const isDeletionPending = useIsDeletionPending();
  useEffect(() => void refreshServerInfo(), []);

  return (
    <IonPage>
      <IonContent>
        <div className="column welcome">
          <div className="stack tight">
            <Motif />
            <h1 className="headline">{m.app_name()}</h1>
            <p>{m.welcome_summary()}</p>
          </div>
          {notices.map((notice) => (
            <Notice key={notice}>{NOTICES[notice]()}</Notice>
          ))}
          {isDeletionPending && <Notice>{m.welcome_notice_deletion_pending()}</Notice>}
          <WithDraft store={welcomeDraft}>
            <SignIn />
          </WithDraft>
          <DiariesLeftBehind />
          <LanguageButton />
          <p className="detail">{m.app_disclaimer()}</p>
          <LegalLinks />
        </div>
      </IonContent>
    </IonPage>
  );
}
