import { TestProgressContext, useLoadedTestProgress } from "./data/currentTest";
import { PatientContext, useStoredPatient, type Patient, type StoredPatient } from "./data/patient";
import { exclusionsOf } from "./data/therapy/phase";
import { deferred } from "./pages/parts/shell/deferred";
import { Gate } from "./pages/parts/shell/Gate";
import { Sheets } from "./Sheets";
import { Tabs } from "./Tabs";

const FirstSyncPage = deferred(async () => (await import("./pages/FirstSyncPage")).FirstSyncPage);
const ConsentPage = deferred(async () => (await import("./pages/ConsentPage")).ConsentPage);
const NotSuitablePage = deferred(async () => (await import("./pages/NotSuitablePage")).NotSuitablePage);
const HistoryPage = deferred(async () => (await import("./pages/History/HistoryPage")).HistoryPage);

const hasBegun = (patient: StoredPatient): patient is Patient => Boolean(patient.history && patient.testStart);

/** Stored state alone decides what is shown, so neither a link nor a restart can skip a step. */
function screenFor(patient: StoredPatient) {
  const exclusions = patient.history ? exclusionsOf(patient.history) : [];
  let gate = <HistoryPage />;
  if (!patient.isCaughtUp) gate = <FirstSyncPage />;
  else if (!patient.hasConsented) gate = <ConsentPage />;
  else if (exclusions.length > 0) gate = <NotSuitablePage exclusions={exclusions} />;
  else if (hasBegun(patient)) return <Tabs />;
  return <Gate>{gate}</Gate>;
}

export function SignedIn() {
  const patient = useStoredPatient();
  const inTherapy = patient && hasBegun(patient) ? patient : null;
  const progress = useLoadedTestProgress(inTherapy);
  if (!patient) return null;
  return (
    <PatientContext value={inTherapy}>
      <TestProgressContext value={progress}>
        <Sheets>{screenFor(patient)}</Sheets>
      </TestProgressContext>
    </PatientContext>
  );
}
