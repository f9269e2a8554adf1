import { IonApp } from "@ionic/react";
import { useSession } from "./data/account";
import { deferred } from "./pages/parts/shell/deferred";
import { ErrorBoundary } from "./pages/parts/shell/ErrorBoundary";
import { Gate } from "./pages/parts/shell/Gate";
import { Questions } from "./pages/parts/shell/Questions";
import { Screen } from "./pages/parts/shell/Screen";
import { Toasts } from "./pages/parts/shell/Toasts";

// A start needs only one of the two: Welcome's fields, or the router and Home.
const WelcomePage = deferred(() => import("./pages/Welcome/WelcomePage"))("WelcomePage");
const SignedIn = deferred(() => import("./SignedIn"))("SignedIn");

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
