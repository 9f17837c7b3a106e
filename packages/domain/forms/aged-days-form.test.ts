import { getMessages } from "../test/get-messages";
import { agedDaysFormSchema } from "./aged-days-form";

test.each([
  ["30", 30],
  [" 730 ", 730],
])("accepts %j", (agedDays, expected) => {
  expect(agedDaysFormSchema.parse({ agedDays })).toEqual({ agedDays: expected });
});

test.each(["", "29", "731", "90.5", "abc"])("rejects %j with the range", (agedDays) => {
  expect(getMessages(agedDaysFormSchema, { agedDays })).toEqual({
    agedDays: "Use a whole number from 30 to 730",
  });
});
