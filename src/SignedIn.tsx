import type { ReactNode } from "react";
import { PatientContext, useStoredPatient, type Patient, type StoredPatient } from "./data/account/patient";
import { OutboxContext, useLoadedOutbox } from "./data/account/syncStatus";
import { TestProgressContext, useLoadedTestProgress } from "./data/glucose/currentTest";
import { useDimmedByAttack } from "./data/headache/attack";
import { exclusionsOf } from "./data/history/rules/suitability";
import { useHasHomeLoaded } from "./data/home";
import { FirstSyncPage } from "./pages/FirstSyncPage";
import { deferred } from "./pages/parts/controls/deferred";
import { Gate } from "./pages/parts/navigation/Gate";
import { Sheets } from "./Sheets";
import { Tabs } from "./Tabs";

const ConsentPage = deferred(() => import("./pages/ConsentPage"), "ConsentPage");
const NotSuitablePage = deferred(() => import("./pages/NotSuitablePage"), "NotSuitablePage");
const HistoryPage = deferred(() => import("./pages/History/HistoryPage"), "HistoryPage");
const AccountActions = deferred(() => import("./pages/parts/account/AccountActions"), "AccountActions");

const firstSync = (
  <FirstSyncPage>
    <AccountActions />
  </FirstSyncPage>
);

const tabs = <Tabs />;

function Therapy() {
  useDimmedByAttack();
  return useHasHomeLoaded() && tabs;
}

const hasBegun = (patient: StoredPatient): patient is Patient => Boolean(patient.history && patient.testStart);

/** Stored state alone decides what is shown, so neither a link nor a restart can skip a step. */
function screenFor(patient: StoredPatient) {
  const exclusions = patient.history ? exclusionsOf(patient.history) : [];
  let gate = <HistoryPage />;
  if (!patient.isCaughtUp) gate = firstSync;
  else if (!patient.hasConsented) gate = <ConsentPage hasDiary={patient.history !== null} />;
  else if (exclusions.length > 0) gate = <NotSuitablePage exclusions={exclusions} />;
  else if (hasBegun(patient)) return <Therapy />;
  return <Gate>{gate}</Gate>;
}

/** These two change often. Here that draws only the parts that use them again, and not the router with all its screens. */
function WithProgress({ patient, children }: { patient: Patient | null; children: ReactNode }) {
  return (
    <TestProgressContext value={useLoadedTestProgress(patient)}>
      <OutboxContext value={useLoadedOutbox()}>{children}</OutboxContext>
    </TestProgressContext>
  );
}

export function SignedIn() {
  const patient = useStoredPatient();
  if (!patient) return null;
  const inTherapy = hasBegun(patient) ? patient : null;
  return (
    <PatientContext value={inTherapy}>
      <WithProgress patient={inTherapy}>
        <Sheets mayReopen={patient.hasConsented}>{screenFor(patient)}</Sheets>
      </WithProgress>
    </PatientContext>
  );
}
