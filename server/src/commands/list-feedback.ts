import { runWithConnection } from "../db/client.ts";
import { createFeedbackRepository } from "../db/feedback-repository.ts";
import { parseEnv } from "../env.ts";
import { runMain } from "../run-main.ts";
import { formatFeedbackList, parseFeedbackFilter } from "./feedback-listing.ts";

await runMain(async () => {
  const filter = parseFeedbackFilter(process.argv.slice(2));
  const reports = await runWithConnection(parseEnv(process.env).DATABASE_URL, (database) =>
    createFeedbackRepository(database).listFeedback(filter),
  );
  console.log(formatFeedbackList(reports));
});
