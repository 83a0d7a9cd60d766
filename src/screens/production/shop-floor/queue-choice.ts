import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const ALL_QUEUES = 'all';
export const MY_QUEUE = 'mine';

/** The queue that this phone showed last: one of the constants, or a work centre's id. */
export const useQueueChoice = create<{ queue: string }>()(
  persist(() => ({ queue: ALL_QUEUES }), {
    name: 'taktline.shop-floor-queue',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
