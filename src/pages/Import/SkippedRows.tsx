import * as m from "#messages";
import type { SkippedRow } from "../../data/tables/result";
import { Cell, Group, Paged } from "../parts/controls/Group";

export const SkippedRows = ({ title, rows }: { title: string; rows: SkippedRow[] }) =>
  rows.length > 0 && (
    <Group title={title}>
      <Paged items={rows}>
        {({ line, reason }, index) => (
          <Cell key={index}>
            <p className="detail">
              <strong>{m.import_skipped_line({ line })}</strong> {reason}
            </p>
          </Cell>
        )}
      </Paged>
    </Group>
  );
