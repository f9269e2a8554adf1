import fc from "fast-check";
import { expect, test } from "vitest";
import { JsonLists } from "./jsonLists";

test("an object that is cut into pieces anywhere is read as JSON.parse reads it", () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'"\\[]{},: a') });
  const value = fc.oneof(fc.jsonValue(), fc.array(fc.oneof(awkward, fc.dictionary(awkward, fc.array(awkward)))));
  const objects = fc.dictionary(fc.stringMatching(/^[a-z]{1,8}$/), value);
  fc.assert(
    fc.property(objects, fc.nat(2), fc.integer({ min: 1, max: 40 }), (object, indent, pieceLength) => {
      const text = JSON.stringify(object, null, indent);
      const elements = [];
      const reader = new JsonLists((key, element) => elements.push([key, element]));
      for (let at = 0; at < text.length; at += pieceLength) reader.write(text.slice(at, at + pieceLength));
      const read = JSON.parse(reader.outline);
      expect(Object.values(read).filter((one) => Array.isArray(one) && one.length > 0)).toEqual([]);
      for (const [key, element] of elements) read[key].push(element);
      expect(read).toEqual(JSON.parse(text));
    }),
    { seed: 23, numRuns: 500 },
  );
});
