import { IonApp } from "@ionic/react";
import { useSession } from "./data/account/account";
import { deferred } from "./pages/parts/controls/deferred";
import { ErrorBoundary } from "./pages/parts/feedback/ErrorBoundary";
import { Questions } from "./pages/parts/feedback/Questions";
import { Toasts } from "./pages/parts/feedback/Toasts";
import { Gate } from "./pages/parts/navigation/Gate";
import { Screen } from "./pages/parts/navigation/Screen";

// A start needs only one of the two: Welcome's fields, or the router and Home.
const WelcomePage = deferred(() => import("./pages/Welcome/WelcomePage"), "WelcomePage");
const SignedIn = deferred(() => import("./SignedIn"), "SignedIn");

export function App() {
  const session = useSession();
  return (
    <IonApp>
      <ErrorBoundary frame={Screen}>
        <Toasts>
          <Questions>
            {session ? (
              <SignedIn key={session.email} />
            ) : (
              <Gate>
                <WelcomePage />
              </Gate>
            )}
          </Questions>
        </Toasts>
      </ErrorBoundary>
    </IonApp>
  );
}
