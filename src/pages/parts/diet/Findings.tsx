import type { Finding } from "../../../data/diet/rules/findings";
import { findingText } from "../../../data/diet/text/findings";
import { FindingPicture } from "./FindingPicture";
import "./findings.css";

/** The rows of a Group. */
export const Findings = ({ findings }: { findings: readonly Finding[] }) =>
  findings.map((finding) => {
    const { found, action } = findingText(finding);
    return (
      <div key={finding.code} className="finding">
        <div className="row-text">
          <h3>{found}</h3>
          <p className="detail">{action}</p>
        </div>
        <div className="finding-picture">
          <FindingPicture finding={finding} />
        </div>
      </div>
    );
  });
