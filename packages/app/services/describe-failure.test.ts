import { describeFailure } from "./describe-failure";

test("names full storage when it is the cause of a wrapped error", () => {
  const error = new Error("Failed query", { cause: new Error("database or disk is full") });

  expect(describeFailure(error)).toBe(
    "Your phone is out of storage. Free some space, then try again.",
  );
});

test("omits the message of any other error", () => {
  expect(describeFailure(new Error("Failed query: insert into blends"))).toBe(
    "Something went wrong on this phone. Nothing is lost, so please try again.",
  );
});
