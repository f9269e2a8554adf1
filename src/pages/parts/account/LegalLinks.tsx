import * as m from "#messages";
import { legalUrl } from "../../../data/account/account";
import "./legalLinks.css";

/** The pages open beside the app, which on a phone means in its browser. */
export const LegalLinks = () => (
  <p className="legal-links detail">
    <a href={legalUrl("privacy")} target="_blank">
      {m.legal_privacy()}
    </a>
    <a href={legalUrl("imprint")} target="_blank">
      {m.legal_imprint()}
    </a>
    <a href={legalUrl("deleteAccount")} target="_blank">
      {m.legal_delete_account()}
    </a>
  </p>
);
