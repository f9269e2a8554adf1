// The routes check a request first and then each change by itself. These schemas describe both steps as one.
import type { FastifySchema } from "fastify";
import { documentRequestSchema, syncRequestSchema } from "../../src/data/schema/api";
import { envelopeSchema } from "../../src/data/schema/changes";
import { PAGE_SIZE } from "../../src/data/schema/protocol";
import { dataSchemas, type Kind } from "../../src/data/schema/records";
import { changeSchema, syncReplySchema } from "../../src/data/schema/replies";

const response = { 200: syncReplySchema };
const { id, updatedAt, lineage } = envelopeSchema.shape;

export const SCHEMAS = {
  sync: {
    summary: "Send changes, and fetch those since the cursor",
    body: syncRequestSchema.extend({ changes: changeSchema.array().max(PAGE_SIZE) }),
    response,
  },
  write: (kind: Kind): FastifySchema => ({
    summary: `Send a ${kind}, and fetch changes as a sync does`,
    body: documentRequestSchema.extend({ id, updatedAt, lineage, data: dataSchemas[kind] }),
    response,
  }),
  read: (kind: Kind): FastifySchema => ({
    summary: `Each stored ${kind}`,
    response: { 200: changeSchema.array() },
  }),
};
