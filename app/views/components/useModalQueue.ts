import { useEffect, useId } from "react";
import { Platform } from "react-native";
import { create } from "zustand";

/** Longer than the fade of a modal. A modal that is unmounted reports no end of its dismissal. */
const DISMISSAL_DURATION_MS = 400;

type ModalId = string | symbol;

/** `dismissingId` is the modal that has left the queue and is still fading out. */
const useQueueStore = create<{ ids: ModalId[]; dismissingId: ModalId | null }>(() => ({
  ids: [],
  dismissingId: null,
}));

const enqueueModal = (id: ModalId): void =>
  useQueueStore.setState(({ ids }) => ({ ids: [...ids, id] }));

const dequeueModal = (id: ModalId): void => {
  const { ids, dismissingId } = useQueueStore.getState();
  const isDismissing = Platform.OS === "ios" && ids[0] === id && dismissingId === null;
  useQueueStore.setState({
    ids: ids.filter((queuedId) => queuedId !== id),
    dismissingId: isDismissing ? id : dismissingId,
  });
  if (!isDismissing) return;
  setTimeout(() => useQueueStore.setState({ dismissingId: null }), DISMISSAL_DURATION_MS);
};

/** Holds back the app's modals, such as a summary prompt, until the promise of `openSheet` settles. */
export const presentSystemSheet = (openSheet: () => Promise<void>): Promise<void> => {
  const id = Symbol("systemSheet");
  enqueueModal(id);
  return openSheet().finally(() => dequeueModal(id));
};

/**
 * Returns the `visible` prop of a native modal: true once every modal that was requested earlier
 * has closed. iOS ignores a modal that is presented while another is open or being dismissed, and
 * React Native does not retry it. A modal must therefore not be opened from inside another.
 */
export const useModalQueue = (isRequested: boolean): boolean => {
  const id = useId();
  useEffect(() => {
    if (!isRequested) return;
    enqueueModal(id);
    return () => dequeueModal(id);
  }, [id, isRequested]);
  const isFirst = useQueueStore(({ ids, dismissingId }) => ids[0] === id && dismissingId === null);
  return isRequested && isFirst;
};
