import { compileCatalogue } from "./catalogue";

await compileCatalogue("node");
