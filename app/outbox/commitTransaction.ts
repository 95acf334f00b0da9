import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { runTransaction, type Transaction } from "firebase/firestore";
import type { MemberContext } from "../runtime/memberContext";

const TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Runs a transaction that rejects after `TIMEOUT_MS`. A plain write would wait in Firestore's own
 * queue while offline and be sent later, out of order with the retries of the outbox.
 */
export const commitTransaction = <Result>(
  context: MemberContext,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Transaction exceeded its timeout of ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    runTransaction(context.adapters.firebase.firestore, async (transaction) => {
      if (!context.canReachServer()) throw new Error("Transaction aborted: offline or signed out");
      return update(transaction);
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
