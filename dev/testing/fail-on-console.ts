import { format } from "node:util";

let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const method of ["error", "warn"] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`The test logged errors or warnings:\n${messages.join("\n")}`);
  }
});
