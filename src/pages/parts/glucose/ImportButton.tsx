import * as m from "#messages";
import { documentAttachOutline } from "ionicons/icons";
import type { ComponentProps } from "react";
import { Button } from "../controls/Button";
import { useFilePicker } from "../sheets/useFilePicker";

interface Props {
  kind?: ComponentProps<typeof Button>["kind"];
  children?: string;
}

/** Opens the system's file picker. */
export function ImportButton({ kind, children = m.glucose_import_button() }: Props) {
  const { pick, field } = useFilePicker("import");
  return (
    <>
      <Button kind={kind} icon={documentAttachOutline} onClick={pick}>
        {children}
      </Button>
      {field}
    </>
  );
}
