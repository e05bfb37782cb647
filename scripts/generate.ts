import { generateFiles } from "./generated-files";

void generateFiles();
