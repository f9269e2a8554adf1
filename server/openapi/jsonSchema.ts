import * as z from "zod";
import { plainForms } from "../../src/data/schema/fields";
import { dataSchemas, lineageSchema } from "../../src/data/schema/records";
import { changeSchema, errorReplySchema, syncReplySchema } from "../../src/data/schema/replies";

/** What several routes share stands once in the document, under these names. */
const NAMED = {
  Error: errorReplySchema,
  SyncReply: syncReplySchema,
  Change: changeSchema,
  Lineage: lineageSchema,
  ...Object.fromEntries(Object.entries(dataSchemas).map(([kind, schema]) => [`${kind}Data`, schema])),
};

const names = new Map<z.core.$ZodType, string>(Object.entries(NAMED).map(([name, schema]) => [schema, name]));

/** Describes what a schema takes in. The schema named `spelledOut` is described itself, and not referred to. */
export function toJsonSchema(schema: z.ZodType, spelledOut?: string): object {
  const described = z.toJSONSchema(schema, {
    io: "input",
    unrepresentable: "any",
    override({ zodSchema, jsonSchema }) {
      const [name, plainForm] = [names.get(zodSchema), plainForms.get(zodSchema)];
      if (plainForm) Object.assign(jsonSchema, toJsonSchema(plainForm()));
      if (!name || name === spelledOut) return;
      for (const key of Object.keys(jsonSchema)) delete jsonSchema[key];
      jsonSchema.$ref = `#/components/schemas/${name}`;
    },
  });
  delete described.$schema;
  return { ...described };
}

export const namedJsonSchemas = () =>
  Object.fromEntries(Object.entries(NAMED).map(([name, schema]) => [name, toJsonSchema(schema, name)]));
