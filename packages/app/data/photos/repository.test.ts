import { findLogContent } from "@dabba/app/data/logs/detail-repository";
import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { addPhoto, deletePhoto } from "./repository";

async function createLogWithPhotos(photoPaths) {
  const database = await createTestDatabase();
  return {
    database,
    logId: await seedCookLog(database, await seedBlend(database), { photoPaths }),
  };
}

test("refuses a seventh photo, also when two are added concurrently", async () => {
  const { database, logId } = await createLogWithPhotos(["1", "2", "3", "4", "5"]);
  const results = await Promise.allSettled(
    ["6", "7"].map((path) => addPhoto(database, logId, path)),
  );
  expect(results.map((result) => result.status)).toEqual(["fulfilled", "rejected"]);
});

test("deletes one photo and returns its path", async () => {
  const { database, logId } = await createLogWithPhotos(["a.jpg", "b.jpg"]);
  const [photo] = (await findLogContent(database, logId)).photos;
  expect(await deletePhoto(database, photo.id)).toEqual(["a.jpg"]);
  expect((await findLogContent(database, logId)).photos).toMatchObject([{ path: "b.jpg" }]);
});
