import * as m from "#messages";
import { documentAttachOutline } from "ionicons/icons";
import { useRef, type ComponentProps } from "react";
import { Button } from "../controls/Button";
import { useOpenSheet } from "../sheets/sheets";

interface Props {
  kind?: ComponentProps<typeof Button>["kind"];
  children?: string;
}

/** Phones give CSV files all kinds of types, so this keeps out only media, and with them iOS's offer of the camera. */
const NOT_MEDIA = "text/*,application/*,.csv,.tsv,.txt,.xlsx,.xls,.zip,.xml";

/** Opens the system's file picker. */
export function ImportButton({ kind, children = m.glucose_import_button() }: Props) {
  const open = useOpenSheet();
  const picker = useRef<HTMLInputElement>(null);

  function take(input: HTMLInputElement) {
    const file = input.files?.[0];
    // Emptied, or picking the same file again would go unnoticed.
    input.value = "";
    if (file) open({ sheet: "import", file });
  }

  return (
    <>
      <Button kind={kind} icon={documentAttachOutline} onClick={() => picker.current?.click()}>
        {children}
      </Button>
      <input ref={picker} type="file" accept={NOT_MEDIA} hidden onChange={({ target }) => take(target)} />
    </>
  );
}
