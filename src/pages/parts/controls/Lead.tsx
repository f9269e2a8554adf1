import type { ReactNode } from "react";

/** What a screen opens with: its one headline, a line above it, and what explains it. */
export const Lead = ({ above, title, children }: { above: string; title: ReactNode; children?: ReactNode }) => (
  <div className="stack tight">
    <div>
      <p className="detail">{above}</p>
      <h2 className="headline">{title}</h2>
    </div>
    {children}
  </div>
);
