import { AsyncLocalStorage } from "node:async_hooks";
import { DocumentReference, Firestore, WriteBatch } from "firebase-admin/firestore";

type Invocation = {
  leases: Map<string, DocumentReference>;
  /** `Infinity` until the invocation acquires a lease that it is to be killed with. */
  remainingWriteCount: number;
  reportKill: (heldLeases: DocumentReference[]) => void;
};

/**
 * Kills invocations inside this process. From the kill on, no Firestore write of the invocation
 * starts or settles, so none of its `catch` and `finally` blocks can store anything.
 * `selectWriteCount` returns how many more writes the holder of a new lease may make.
 */
export const createFunctionKiller = (selectWriteCount: () => number) => {
  const invocations = new AsyncLocalStorage<Invocation>();
  const { create, delete: deleteDocument } = DocumentReference.prototype;
  const { commit } = WriteBatch.prototype;
  const { runTransaction } = Firestore.prototype;

  const writeUnlessKilled = <Result>(write: () => Promise<Result>): Promise<Result> => {
    const invocation = invocations.getStore();
    if (!invocation) return write();
    invocation.remainingWriteCount -= 1;
    if (invocation.remainingWriteCount >= 0) return write();
    invocation.reportKill([...invocation.leases.values()]);
    return new Promise(() => undefined);
  };

  DocumentReference.prototype.create = async function (data) {
    const result = await create.call(this, data);
    const invocation = invocations.getStore();
    if (invocation && this.parent.id === "leases") {
      invocation.leases.set(this.path, this);
      invocation.remainingWriteCount = Math.min(invocation.remainingWriteCount, selectWriteCount());
    }
    return result;
  };
  DocumentReference.prototype.delete = async function (precondition) {
    const invocation = invocations.getStore();
    // A release is the last moment at which a selected invocation still holds its lease.
    if (invocation?.leases.has(this.path) && invocation.remainingWriteCount < Infinity) {
      invocation.remainingWriteCount = 0;
    }
    const result = await deleteDocument.call(this, precondition);
    invocation?.leases.delete(this.path);
    return result;
  };
  WriteBatch.prototype.commit = function () {
    return writeUnlessKilled(() => commit.call(this));
  };
  Firestore.prototype.runTransaction = function (this: Firestore, update, options) {
    return writeUnlessKilled(() => runTransaction.call(this, update, options));
  } as typeof runTransaction;

  return {
    /** Resolves to the leases that `handler` held when it was killed, or null if it ended. */
    invoke: (handler: () => Promise<unknown>) =>
      new Promise<DocumentReference[] | null>((resolve, reject) => {
        const invocation = {
          leases: new Map(),
          remainingWriteCount: Infinity,
          reportKill: resolve,
        };
        invocations.run(invocation, handler).then(() => resolve(null), reject);
      }),
    restore: () => {
      Object.assign(DocumentReference.prototype, { create, delete: deleteDocument });
      WriteBatch.prototype.commit = commit;
      Firestore.prototype.runTransaction = runTransaction;
      invocations.disable();
    },
  };
};
