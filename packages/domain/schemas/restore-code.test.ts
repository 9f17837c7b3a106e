import { restoreCodeSchema } from "./restore-code";

test.each([
  "AB10-CD34-EF56-GH71",
  "ab10cd34ef56gh71",
  " AB10 CD34 EF56 GH71\n",
  "AB10–CD34–EF56–GH71",
  "ＡＢ１０－ＣＤ３４－ＥＦ５６－ＧＨ７１",
  "ABIO-CD34-EF56-GH7l",
])("normalizes %j", (text) => {
  expect(restoreCodeSchema.parse(text)).toBe("AB10-CD34-EF56-GH71");
});

test.each(["", "AB10-CD34-EF56-GH7", "AB10-CD34-EF56-GH71-2"])(
  "rejects the length of %j",
  (text) => {
    expect(restoreCodeSchema.safeParse(text).error.issues[0].message).toBe(
      "A code has 16 letters and digits",
    );
  },
);
