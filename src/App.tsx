import { IonApp } from "@ionic/react";
import { useEffect, type ReactNode } from "react";
import { useSession } from "./data/account";
import { TestProgressContext, useLoadedTestProgress } from "./data/currentTest";
import { PatientContext, useIsCaughtUp, useStoredPatient, type Patient } from "./data/patient";
import { exclusionsOf } from "./data/therapy/phase";
import { ConsentPage } from "./pages/ConsentPage";
import { FirstSyncPage } from "./pages/FirstSyncPage";
import { NotSuitablePage } from "./pages/NotSuitablePage";
import { deferred } from "./pages/parts/deferred";
import { ErrorBoundary } from "./pages/parts/ErrorBoundary";
import { Sheets } from "./Sheets";
import { Tabs } from "./Tabs";

const WelcomePage = deferred(async () => (await import("./pages/Welcome/WelcomePage")).WelcomePage);
const HistoryPage = deferred(async () => (await import("./pages/History/HistoryPage")).HistoryPage);

/** Whoever gets through the gate next starts at Home, not where the last person left off. */
function Gate({ children }: { children: ReactNode }) {
  useEffect(() => history.replaceState(null, "", "/"), []);
  return <Sheets>{children}</Sheets>;
}

function Therapy({ patient }: { patient: Patient }) {
  return (
    <PatientContext value={patient}>
      <TestProgressContext value={useLoadedTestProgress(patient)}>
        <Sheets>
          <Tabs />
        </Sheets>
      </TestProgressContext>
    </PatientContext>
  );
}

const hasBegun = (patient: ReturnType<typeof useStoredPatient>): patient is Patient =>
  Boolean(patient?.history && patient.testStart);

/** Stored state alone decides what is shown, so neither a link nor a restart can skip a step. */
function SignedIn() {
  const isCaughtUp = useIsCaughtUp();
  const patient = useStoredPatient();
  if (isCaughtUp === undefined || !patient) return null;

  const exclusions = patient.history ? exclusionsOf(patient.history) : [];
  let gate = <HistoryPage />;
  if (!isCaughtUp) gate = <FirstSyncPage />;
  else if (!patient.hasConsented) gate = <ConsentPage />;
  else if (exclusions.length > 0) gate = <NotSuitablePage exclusions={exclusions} />;
  else if (hasBegun(patient)) return <Therapy patient={patient} />;
  return <Gate>{gate}</Gate>;
}

export function App() {
  const session = useSession();
  return (
    <IonApp>
      <ErrorBoundary>
        {session ? (
          <SignedIn key={session.email} />
        ) : (
          <Gate>
            <WelcomePage />
          </Gate>
        )}
      </ErrorBoundary>
    </IonApp>
  );
}
