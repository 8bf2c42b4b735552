import type { SqlDatabase } from "../core/sql-database";
import { createRequiredContext } from "./required-context";

export const [DictionaryContext, useDictionary] =
  createRequiredContext<SqlDatabase>("DictionaryContext");
