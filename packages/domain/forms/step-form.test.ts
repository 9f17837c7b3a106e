import { getMessages } from "../test/get-messages";
import { stepFormSchema, toStepFormValues } from "./step-form";

test.each([
  ["", null],
  ["0", 0],
  ["６００", 600],
])("parses the minutes %j as %s", (minutes, expected) => {
  expect(stepFormSchema.parse({ text: "Stir", minutes }).minutes).toBe(expected);
});

test.each(["1.5", "601", "-1", "ten"])("rejects the minutes %j", (minutes) => {
  expect(getMessages(stepFormSchema, { text: "Stir", minutes })).toEqual({
    minutes: "Use whole minutes, up to 600",
  });
});

test("requires text", () => {
  expect(getMessages(stepFormSchema, { text: " ", minutes: "" })).toEqual({
    text: "Describe the step",
  });
});

test.each([
  [null, ""],
  [0, "0"],
])("reopens %s minutes as %j", (minutes, expected) => {
  expect(toStepFormValues({ text: "Stir", minutes }).minutes).toBe(expected);
});
