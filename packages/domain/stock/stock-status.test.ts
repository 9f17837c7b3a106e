import { execFileSync } from "node:child_process";
import { buildSpiceStock } from "../test/builders";
import { getStockCondition, sortStockByStatus } from "./stock-status";

const now = Date.parse("2026-07-01T00:30");

/** Jest's sandbox ignores changes to `TZ`, so each time zone needs its own process. */
function calculateAgeDaysInTimeZone(timeZone, openedOn, time) {
  const script = `require("./stock-status.ts").calculateAgeDays("${openedOn}", ${Date.parse(time)}).toString()`;
  const options = { cwd: __dirname, env: { ...process.env, TZ: timeZone } };
  return Number(
    execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", script], options),
  );
}

test.each([
  ["America/Los_Angeles", "2026-06-30T18:00-07:00", 180],
  ["America/New_York", "2026-07-01T00:30-04:00", 181],
  ["Asia/Tokyo", "2026-07-01T00:30+09:00", 181],
])("counts calendar days in %s", (timeZone, time, expected) => {
  expect(calculateAgeDaysInTimeZone(timeZone, "2026-01-01", time)).toBe(expected);
});

test.each([
  [{ openedOn: "2026-01-02" }, "ready", 180],
  [{ openedOn: "2026-01-01" }, "aged", 181],
  [{ openedOn: null }, "ready", null],
  [{ openedOn: "2026-07-02" }, "ready", 0],
  [{ openedOn: "2026-01-01", inStock: false }, "out-of-stock", 181],
])("gives %j the status %s at a threshold of 180 days", (overrides, status, ageDays) => {
  expect(getStockCondition(buildSpiceStock(overrides), 180, now)).toEqual({ status, ageDays });
});

test("sorts by urgency, then by name", () => {
  const stock = [
    buildSpiceStock({ name: "Fennel" }),
    buildSpiceStock({ name: "épazote" }),
    buildSpiceStock({ name: "Mace", openedOn: "2025-01-01" }),
    buildSpiceStock({ name: "Turmeric", inStock: false }),
  ];
  expect(sortStockByStatus(stock, 180, now).map((item) => item.name)).toEqual([
    "Turmeric",
    "Mace",
    "épazote",
    "Fennel",
  ]);
});
