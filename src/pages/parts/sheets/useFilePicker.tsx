import { useRef } from "react";
import { useOpenSheet, type SheetRequest } from "./sheets";

/** Phones give such files all kinds of types, so this keeps out only media, and with them iOS's offer of the camera. */
const NOT_MEDIA = "text/*,application/*,.csv,.tsv,.txt,.xlsx,.xls,.zip,.xml,.json";

/** `pick` opens the system's file picker, and then the sheet with that file. `field` must be on the page. */
export function useFilePicker(sheet: Extract<SheetRequest, { file: File }>["sheet"]) {
  const open = useOpenSheet();
  const picker = useRef<HTMLInputElement>(null);

  function take(input: HTMLInputElement) {
    const file = input.files?.[0];
    // Emptied, or picking the same file again would go unnoticed.
    input.value = "";
    if (file) open({ sheet, file });
  }

  return {
    pick: () => picker.current?.click(),
    field: <input ref={picker} type="file" accept={NOT_MEDIA} hidden onChange={({ target }) => take(target)} />,
  };
}
