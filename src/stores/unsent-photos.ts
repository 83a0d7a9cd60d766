import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocalFile } from '@/platform/files';

export interface UnsentPhoto {
  userId: string;
  recordId: string;
  file: LocalFile;
}

/** Holds each photo from when it is taken until it is uploaded or discarded. */
export const useUnsentPhotoStore = create<{ photos: UnsentPhoto[] }>()(
  persist(() => ({ photos: [] as UnsentPhoto[] }), {
    name: 'taktline.unsent-photos',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addUnsentPhoto(photo: UnsentPhoto): void {
  useUnsentPhotoStore.setState(({ photos }) => ({ photos: [...photos, photo] }));
}

export function removeUnsentPhoto(file: LocalFile): void {
  useUnsentPhotoStore.setState(({ photos }) => ({ photos: photos.filter((photo) => photo.file !== file) }));
}
