import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend } from "@dabba/app/test/seed";
import { NEW_BLEND_FORM_VALUES } from "@dabba/domain/forms/blend-form";
import { findDraft, saveDraft } from "./repository";

const buildDraft = (overrides, target = { kind: "new" }) => ({
  target,
  formValues: { ...NEW_BLEND_FORM_VALUES, ...overrides },
});

test("keeps the latest draft, including text that is not valid yet", async () => {
  const database = await createTestDatabase();
  await saveDraft(database, buildDraft({ name: "D" }));
  await saveDraft(database, buildDraft({ name: "Dal ", saltPercent: "0," }));
  expect((await findDraft(database, null)).formValues).toMatchObject({
    name: "Dal ",
    saltPercent: "0,",
  });
});

test("deletes only the saved blend's draft on save", async () => {
  const database = await createTestDatabase();
  const { blendId, versionId } = await seedBlend(database);
  const editDraft = buildDraft({ name: "Edited" }, { kind: "edit", blendId, versionId });
  await saveDraft(database, editDraft);
  await saveDraft(database, buildDraft({ name: "New" }));

  await seedBlend(database);
  expect(await findDraft(database, null)).toBeNull();
  expect(await findDraft(database, blendId)).toMatchObject(editDraft);
});

test("returns null for a draft that does not have the shape of the form", async () => {
  const database = await createTestDatabase();
  await saveDraft(database, buildDraft({ spices: "cumin" }));
  expect(await findDraft(database, null)).toBeNull();
});
