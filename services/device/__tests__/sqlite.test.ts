import { openDatabaseAsync } from "expo-sqlite";
import { openSqliteDatabase } from "../sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

/** A statement returns the parameters that it was last executed with, and fails on "fail". */
async function openEchoDatabase() {
  const statements = [];
  async function prepareAsync() {
    let boundParameters;
    const statement = {
      async executeAsync(parameters) {
        if (parameters[0] === "fail") {
          throw new Error("disk I/O error");
        }
        boundParameters = parameters;
        return { getAllAsync: async () => boundParameters };
      },
      finalizeAsync: jest.fn(),
    };
    statements.push(statement);
    return statement;
  }
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync, closeAsync: jest.fn() });
  return { database: await openSqliteDatabase("echo.db"), statements };
}

test("a repeated query is prepared once", async () => {
  const { database, statements } = await openEchoDatabase();
  await database.getAll("SELECT ?", [1]);
  await database.getAll("SELECT ?", [2]);
  expect(statements).toHaveLength(1);
});

test("overlapping queries each get their own rows", async () => {
  const { database } = await openEchoDatabase();
  await database.getAll("SELECT ?", [1]);
  const rows = await Promise.all([2, 3].map((value) => database.getAll("SELECT ?", [value])));
  expect(rows).toEqual([[2], [3]]);
});

test("a statement that failed is finalized", async () => {
  const { database, statements } = await openEchoDatabase();
  await expect(database.getAll("SELECT ?", ["fail"])).rejects.toThrow("disk I/O error");
  expect(statements[0].finalizeAsync).toHaveBeenCalledTimes(1);
});

test("closing finalizes the kept statements", async () => {
  const { database, statements } = await openEchoDatabase();
  await database.getAll("SELECT ?", [1]);
  await database.close();
  expect(statements[0].finalizeAsync).toHaveBeenCalledTimes(1);
});
