import type { ApiClient } from "@dabba/app/api/client";
import { getEntitlement } from "@dabba/app/data/entitlement/repository";
import { listQueuedFeedback, setFeedbackStatus } from "@dabba/app/data/feedback/repository";
import type { Database } from "@dabba/app/db/database";
import type { FeedbackItem, FeedbackStatus } from "@dabba/domain/model/feedback";
import { Mutex } from "async-mutex";
import { match, P } from "ts-pattern";
import type { Connectivity } from "./connectivity";

interface FeedbackQueueDependencies {
  database: Database;
  api: ApiClient;
  connectivity: Connectivity;
  onStatusChange(): void;
}

export function createFeedbackQueue(dependencies: FeedbackQueueDependencies) {
  const { database, api, connectivity, onStatusChange } = dependencies;
  const mutex = new Mutex();

  async function sendItem({ id, category, text, appVersion }: FeedbackItem) {
    const { installId } = await getEntitlement(database);
    const body = { category, text, appVersion: appVersion ?? undefined, installId };
    const responseOrError = await api
      .createFeedback(body, { "Idempotency-Key": id })
      .catch((error: unknown) => error);
    return match(responseOrError)
      .returnType<FeedbackStatus>()
      .with({ status: 201 }, () => "sent")
      .with({ response: { status: P.number.between(400, 499) } }, () => "failed")
      .otherwise(() => "queued");
  }

  async function sendQueuedItems(): Promise<boolean> {
    if (!(await connectivity.isOnline())) return true;
    let isComplete = true;
    for (const item of await listQueuedFeedback(database)) {
      const status = await sendItem(item);
      if (status === "queued") {
        isComplete = false;
      } else {
        await setFeedbackStatus(database, item.id, status);
        onStatusChange();
      }
    }
    return isComplete;
  }

  return {
    /**
     * Resolves to false if a request failed and is worth retrying. Overlapping calls run in turn,
     * so an item is sent once.
     */
    flushQueue: () => mutex.runExclusive(sendQueuedItems),
  };
}
