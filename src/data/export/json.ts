import { rulesOf } from "../schema/kinds";
import type { Database } from "../store/database";
import { writeReadings, type Everything } from "./everything";

export async function jsonParts(db: Database, all: Everything, photos: Blob[]): Promise<BlobPart[]> {
  const readings = await writeReadings(
    db,
    (day, isFirst) => (isFirst ? "\n" : ",\n") + day.map((reading) => JSON.stringify(reading)).join(",\n"),
  );
  const stillOpen = JSON.stringify(all, null, 1).replace(/\n}$/, ",");
  return [
    stillOpen,
    `\n "${rulesOf("reading").exportKey}": [`,
    ...readings,
    '\n ],\n "photos": [',
    ...photos,
    "\n ]\n}",
  ];
}
